// Sign-in by one-time code. Nothing reads the users table before a code is verified, so no response, and no response
// time, tells whether an address has an account.
import { randomInt } from 'node:crypto';
import {
  CODE_RESEND_DELAY_S,
  SIGN_IN_CODE_LENGTH,
  type CodeRequest,
  type CodeVerification,
  type Session,
} from '@gabarit/core/schemas/auth';
import type { DeliveryReceipt } from '../adapters/codeDelivery';
import { runTransaction, type Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { insertSession } from '../repositories/sessionRepository';
import { consumeCodeAttempt, deleteSignInCode, replaceSignInCode } from '../repositories/signInCodeRepository';
import { findOrInsertUser } from '../repositories/userRepository';
import { hashSecret, verifySecret } from './secretHash';
import { enforceThrottle, refundThrottle, resetThrottle, type ThrottleRule } from './throttleService';

const CODE_HASH_COST = 8;

/** Limits on the codes sent to one e-mail address since it last used one. */
const UNUSED_CODE_RULES: ThrottleRule[] = [
  { name: 'unused codes a day', limit: 30, windowS: 86_400 },
  { name: 'unused codes an hour', limit: 10, windowS: 3_600 },
  { name: 'unused codes', limit: 1, windowS: CODE_RESEND_DELAY_S },
];

/** Wide, because a mobile carrier puts whole fleets behind one address. */
const IP_ADDRESS_CODE_RULE: ThrottleRule = { name: 'code requests from one IP address', limit: 5_000, windowS: 3_600 };

export function createCredentialsError(): ApiError {
  return new ApiError('INVALID_CREDENTIALS', 'Wrong code or password');
}

/** A request that one rule refuses counts against none. */
function enforceCodeThrottles(database: Database, email: string, ipAddress: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    for (const rule of UNUSED_CODE_RULES) await enforceThrottle(transaction, rule, email);
    await enforceThrottle(transaction, IP_ADDRESS_CODE_RULE, ipAddress);
  });
}

/** A failed delivery leaves the previous code valid, and does not delay the next request. */
export async function sendSignInCode(
  { database, codeDelivery, logger }: Dependencies,
  { email, language }: CodeRequest,
  ipAddress: string,
): Promise<DeliveryReceipt> {
  await enforceCodeThrottles(database, email, ipAddress);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = await hashSecret(code, CODE_HASH_COST);

  const receipt = await codeDelivery.deliverCode({ email, language, code }).catch(async (error) => {
    // The error's message is left out, because an SMTP reply can quote the recipient.
    logger.error('Sending a sign-in code failed', { errorCode: error.code, smtpStatus: error.responseCode });
    for (const rule of UNUSED_CODE_RULES) await refundThrottle(database, rule, email);
    throw new ApiError('SERVICE_UNAVAILABLE', 'The mail server did not accept the message');
  });
  await replaceSignInCode(database, email, codeHash);
  return receipt;
}

/** The first verified code of an address creates its account. */
export async function signInWithCode(
  database: Database,
  { email, code, language }: CodeVerification,
): Promise<Session> {
  const codeHash = await consumeCodeAttempt(database, email);
  const isValid =
    codeHash && (await verifySecret(code, codeHash)) && (await deleteSignInCode(database, email, codeHash));
  if (!isValid) throw createCredentialsError();

  for (const rule of UNUSED_CODE_RULES) await resetThrottle(database, rule, email);
  const user = await findOrInsertUser(database, { email, language, alias: `Convoi ${randomInt(1_000, 10_000)}` });
  return { token: await insertSession(database, user.id), user };
}
