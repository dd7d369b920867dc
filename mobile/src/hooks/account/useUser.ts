import type { User } from '@gabarit/core/schemas/user';
import { useStore } from 'zustand';
import { useServices } from '../useServices';

export function useUser(): User {
  const user = useStore(useServices().session, (session) => session.user);
  if (!user) throw new Error('useUser requires a signed-in user');
  return user;
}
