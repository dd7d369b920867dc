import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type CodeRequest, type CodeVerification, type Session } from '@gabarit/core/schemas/auth';
import bcrypt from 'bcrypt';
import type { DeliveryReceipt } from '../adapters/codeDelivery';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { insertSession } from '../repositories/sessionRepository';
import { consumeCodeAttempt, deleteSignInCode, replaceSignInCode } from '../repositories/signInCodeRepository';
import { findOrInsertUser } from '../repositories/userRepository';
import { enforceThrottle, type ThrottleRule } from './throttleService';

const CODE_HASH_COST = 8;
const CODE_REQUEST_RULE: ThrottleRule = { name: 'code requests', limit: 10, windowS: 3_600 };

export async function sendSignInCode(
  { database, codeDelivery }: Dependencies,
  { email, language }: CodeRequest,
): Promise<DeliveryReceipt> {
  await enforceThrottle(database, CODE_REQUEST_RULE, email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await replaceSignInCode(database, email, await bcrypt.hash(code, CODE_HASH_COST));
  return codeDelivery.deliverCode({ email, language, code });
}

/** The first verified code of an address creates its account. */
export async function verifySignInCode(
  { database }: Dependencies,
  { email, code, language }: CodeVerification,
): Promise<Session> {
  const codeHash = await consumeCodeAttempt(database, email);
  const isValid =
    codeHash && (await bcrypt.compare(code, codeHash)) && (await deleteSignInCode(database, email, codeHash));
  if (!isValid) throw new ApiError('INVALID_CREDENTIALS', 'Wrong code or password');
  const user = await findOrInsertUser(database, { email, language, alias: `Convoi ${randomInt(1_000, 10_000)}` });
  return { token: await insertSession(database, user.id), user };
}
