import type { Session } from '@gabarit/core/schemas/auth';
import { userSchema, type User } from '@gabarit/core/schemas/user';
import { createStore } from 'zustand';
import type { Platform } from '../platform/platform';
import { encodeStoredValue, type StoredFormat } from '../services/storage/storedFormat';
import { readStoredValue } from '../services/storage/storedValues';
import type { ReadonlyStore } from './persistedStore';

const USER_FORMAT: StoredFormat<User> = { name: 'user', version: 1, schema: userSchema };

/** A user without a token has an expired session: the phone's data stays usable until the next sign-in. */
export interface SessionState {
  user: User | null;
  token: string | null;
}

export interface SessionStore extends ReadonlyStore<SessionState> {
  loadSession(): Promise<void>;
  saveSession(session: Session): Promise<void>;
  /** Stores a changed profile of the signed-in user. */
  saveUser(user: User): Promise<void>;
  expireToken(token: string): Promise<void>;
  clearSession(): Promise<void>;
}

export function createSessionStore({ keyValueStorage, tokenStorage }: Platform): SessionStore {
  const { setState, ...store } = createStore<SessionState>(() => ({ user: null, token: null }));
  const writeUser = (user: User): Promise<void> =>
    keyValueStorage.setItem(USER_FORMAT.name, encodeStoredValue(USER_FORMAT, user));

  return {
    ...store,
    async loadSession() {
      // The iOS keychain survives a reinstall, so a token counts only beside its user.
      const user = await readStoredValue(keyValueStorage, USER_FORMAT.name, USER_FORMAT);
      // Android's keystore can lose the token's key for good. Signing in again replaces the token.
      if (user) setState({ user, token: await tokenStorage.readToken().catch(() => null) });
    },
    async saveSession({ user, token }) {
      // In this order, a crash never pairs one account's user with another's token.
      await tokenStorage.deleteToken();
      await writeUser(user);
      await tokenStorage.writeToken(token);
      setState({ user, token });
    },
    async saveUser(user) {
      if (store.getState().user?.id !== user.id) return;
      setState({ user });
      await writeUser(user);
    },
    async expireToken(token) {
      if (store.getState().token !== token) return;
      setState({ token: null });
      await tokenStorage.deleteToken();
    },
    async clearSession() {
      setState({ user: null, token: null });
      await Promise.all([tokenStorage.deleteToken(), keyValueStorage.removeItem(USER_FORMAT.name)]);
    },
  };
}
