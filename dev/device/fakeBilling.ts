import type { Billing } from '@gabarit/mobile/src/platform/billing';

export function createFakeBilling(): Billing {
  return {};
}
