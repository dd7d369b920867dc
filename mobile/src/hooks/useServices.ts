import { createContext, use } from 'react';
import type { AccountServices } from '../services/createAccountServices';
import type { Services } from '../services/createServices';

export const ServicesContext = createContext<Services | null>(null);
export const AccountServicesContext = createContext<AccountServices | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useAccount(): AccountServices {
  const account = use(AccountServicesContext);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}
