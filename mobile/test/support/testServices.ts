import { randomUUID } from 'node:crypto';
import { afterEach } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { createServices } from '../../src/services/createServices';
import { createTestPlatform } from './testPlatform';

const openServices = [];
afterEach(() => act(async () => openServices.splice(0).forEach((services) => services.closeAccount())));

export function buildSession(userOverrides = {}) {
  const timestamp = '2026-12-01T08:00:00.000Z';
  const user = {
    id: randomUUID(),
    email: 'driver@example.com',
    alias: 'Camille',
    language: 'en',
    role: 'user',
    hasPassword: false,
    disclaimerAcceptedAt: timestamp,
    createdAt: timestamp,
  };
  return { token: randomUUID(), user: { ...user, ...userOverrides } };
}

/** Starts the app's services on whatever `platform` has stored, as an app launch does. */
export async function launchServices(platform = createTestPlatform()) {
  const services = createServices(platform);
  openServices.push(services);
  await services.startup;
  return { platform, services, account: services.appState.getState().account };
}

export async function launchSignedInServices(platform = createTestPlatform(), session = buildSession()) {
  const { services } = await launchServices(platform);
  await services.startSession(session);
  return { platform, services, session, account: services.appState.getState().account };
}
