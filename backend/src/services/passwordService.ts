import type { PasswordChange, PasswordLogin, PasswordReset, Session } from '@gabarit/core/schemas/auth';
import type { User } from '@gabarit/core/schemas/user';
import { runTransaction, type Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { deleteOtherSessions, insertSession } from '../repositories/sessionRepository';
import { findPasswordHash, lockUserWithPasswordHash, updatePasswordHash } from '../repositories/userRepository';
import { createCredentialsError, signInWithCode } from './authService';
import { hashSecret, verifySecret } from './secretHash';
import { enforceThrottle, refundThrottle, resetThrottle, type ThrottleRule } from './throttleService';

const PASSWORD_HASH_COST = 11;

/** Sign-in by code has its own limits, so somebody else's guesses never lock the owner out. */
const WRONG_PASSWORD_RULE: ThrottleRule = { name: 'wrong passwords', limit: 10, windowS: 900 };
const IP_ADDRESS_WRONG_PASSWORD_RULE: ThrottleRule = {
  name: 'wrong passwords from one IP address',
  limit: 300,
  windowS: 900,
};

export function hashPassword(password: string): Promise<string> {
  return hashSecret(password, PASSWORD_HASH_COST);
}

/** Returns the hash that `password` matches. */
async function verifyPassword(database: Database, { email, password }: PasswordLogin): Promise<string> {
  await enforceThrottle(database, WRONG_PASSWORD_RULE, email);
  const passwordHash = await findPasswordHash(database, email);
  // Hashing takes as long as comparing, so the response time does not tell whether the address has a password.
  if (!passwordHash) await hashPassword(password);
  if (!passwordHash || !(await verifySecret(password, passwordHash))) throw createCredentialsError();
  await resetThrottle(database, WRONG_PASSWORD_RULE, email);
  return passwordHash;
}

export async function signInWithPassword(
  database: Database,
  login: PasswordLogin,
  ipAddress: string,
): Promise<Session> {
  await enforceThrottle(database, IP_ADDRESS_WRONG_PASSWORD_RULE, ipAddress);
  const passwordHash = await verifyPassword(database, login);
  await refundThrottle(database, IP_ADDRESS_WRONG_PASSWORD_RULE, ipAddress);

  // Without the lock, a session opened with the old password could outlive a concurrent change.
  return runTransaction(database, async (transaction) => {
    const user = await lockUserWithPasswordHash(transaction, login.email, passwordHash);
    if (!user) throw createCredentialsError();
    return { token: await insertSession(transaction, user.id), user };
  });
}

/** Ends every session of the user except `session`. */
async function replacePassword(database: Database, session: Session, newPassword: string): Promise<User> {
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(database, async (transaction) => {
    await updatePasswordHash(transaction, session.user.id, passwordHash);
    await deleteOtherSessions(transaction, session.user.id, session.token);
    await resetThrottle(transaction, WRONG_PASSWORD_RULE, session.user.email);
  });
  return { ...session.user, hasPassword: true };
}

export async function changePassword(
  database: Database,
  session: Session,
  { currentPassword, newPassword }: PasswordChange,
): Promise<User> {
  if (session.user.hasPassword) {
    if (!currentPassword) throw new ApiError('INVALID_INPUT', 'currentPassword: Required to replace a password');
    await verifyPassword(database, { email: session.user.email, password: currentPassword });
  }
  return replacePassword(database, session, newPassword);
}

export async function resetPassword(database: Database, reset: PasswordReset): Promise<Session> {
  const session = await signInWithCode(database, reset);
  return { ...session, user: await replacePassword(database, session, reset.newPassword) };
}
