import { CODE_RESEND_DELAY_S, type Session } from '@gabarit/core/schemas/auth';
import { RequestError } from '../api/RequestError';
import type { AccountServices } from '../createAccountServices';
import type { Services } from '../createServices';

export type Credentials = { email: string } & ({ password: string } | { code: string; newPassword?: string });

export function getRetryDelayS(error: unknown): number | undefined {
  return error instanceof RequestError ? (error.details.retryAfterS as number | undefined) : undefined;
}

/** Resolves to the time at which another code can be requested. */
export async function requestSignInCode({ publicApi, settings }: Services, email: string): Promise<number> {
  try {
    await publicApi.post('/auth/code', { email, language: settings.getState().language });
    return Date.now() + CODE_RESEND_DELAY_S * 1_000;
  } catch (error) {
    // A refusal within the resend delay means that a valid code has just been sent.
    const delayS = getRetryDelayS(error);
    if (delayS === undefined || delayS > CODE_RESEND_DELAY_S) throw error;
    return Date.now() + delayS * 1_000;
  }
}

function getSignInPath(credentials: Credentials): string {
  if ('password' in credentials) return '/auth/login';
  return credentials.newPassword === undefined ? '/auth/verify' : '/auth/reset-password';
}

/** The phone takes the account's language, unless the user has chosen one on it. */
export async function signIn(services: Services, credentials: Credentials, isLanguageChosen: boolean): Promise<void> {
  const { publicApi, settings, appState } = services;
  const { language } = settings.getState();
  const session = await publicApi.post<Session>(getSignInPath(credentials), { ...credentials, language });

  // A password reset ends the current session. If its socket said so while the new token is being stored, that token
  // would be deleted instead.
  const { token: previousToken } = services.session.getState();
  if (previousToken) await services.session.expireToken(previousToken);

  // After a deletion from another phone, the same address opens a new account, and the old one's data must go.
  const { account } = appState.getState();
  if (account && account.userId !== session.user.id) await services.endSession();
  if (!isLanguageChosen) await settings.saveState({ language: session.user.language });
  await services.startSession(session);
}

/** Does not wait for the server, so it works offline. The phone's only copy of the token is deleted either way. */
export function signOut(services: Services, { api }: AccountServices): Promise<void> {
  api.post('/auth/logout').catch(() => undefined);
  return services.endSession();
}

export async function deleteAccount(services: Services, { api }: AccountServices): Promise<void> {
  await api.delete('/me');
  await services.endSession();
}
