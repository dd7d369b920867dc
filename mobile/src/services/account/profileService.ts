import type { PasswordChange } from '@gabarit/core/schemas/auth';
import type { User, UserUpdate } from '@gabarit/core/schemas/user';
import type { AccountContext } from '../accountContext';
import { createSerialExecutor } from '../storage/serialExecutor';
import { scheduleRefresh } from './scheduleRefresh';

/** Keeps the stored user in step with the server. The language goes the other way: the phone's setting prevails. */
export interface ProfileService {
  updateProfile(update: UserUpdate): Promise<void>;
  changePassword(change: PasswordChange): Promise<void>;
}

export function createProfileService(context: AccountContext): ProfileService {
  const { api, closeSignal, session, settings } = context;
  const runSerially = createSerialExecutor();

  /** One request at a time, so that a slow refresh cannot overwrite a later change. */
  function storeUser(fetchUser: () => Promise<User>): Promise<void> {
    return runSerially(async () => session.saveUser(await fetchUser()));
  }

  function syncUser(): Promise<User> {
    const { language } = settings.getState();
    return language === session.getState().user?.language ? api.get('/me') : api.patch('/me', { language });
  }

  const requestRefresh = scheduleRefresh(context, () => storeUser(syncUser));
  const unsubscribe = settings.subscribe(({ language }, previousSettings) => {
    if (language !== previousSettings.language) requestRefresh();
  });
  closeSignal.addEventListener('abort', unsubscribe);

  return {
    updateProfile: (update) => storeUser(() => api.patch('/me', update)),
    changePassword: (change) => storeUser(() => api.put('/me/password', change)),
  };
}
