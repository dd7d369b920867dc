import { randomUUID } from 'node:crypto';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function postCodeRequest(api, email) {
  return api.anonymousClient.post('/auth/code').send({ email });
}

/** Returns the delivered code. */
export async function requestCode(api, email) {
  await postCodeRequest(api, email).expect(200);
  return api.deliveredCodes.at(-1).code;
}

export function verifyCode(api, email, code) {
  return api.anonymousClient.post('/auth/verify').send({ email, code });
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Moves every code and throttle window `elapsedS` closer to its expiry. */
export async function advanceTime(api, elapsedS) {
  for (const table of ['sign_in_codes', 'throttles']) {
    await api.database.query(`UPDATE ${table} SET expires_at = expires_at - make_interval(secs => $1)`, [elapsedS]);
  }
}
