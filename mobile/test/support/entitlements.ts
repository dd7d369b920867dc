/** The API's list of entitlements, with Pro active for `remainingMs` more. */
export function buildProEntitlements(remainingMs = 86_400_000) {
  const activeUntil = new Date(Date.now() + remainingMs).toISOString();
  return { entitlements: [{ productId: 'gabarit_pro_month', activeUntil, source: 'store' }] };
}
