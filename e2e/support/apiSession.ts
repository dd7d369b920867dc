import { randomUUID } from 'node:crypto';

export async function callApi(method, path, { token, body } = {}) {
  const apiPort = new URL(process.env.PREVIEW_URL).searchParams.get('apiPort');
  const response = await fetch(`http://127.0.0.1:${apiPort}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

/** A new account that has accepted the disclaimer. */
export async function createSession({ alias = 'Camille', language = 'en' } = {}) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const { code } = await callApi('POST', '/auth/code', { body: { email } });
  const { token } = await callApi('POST', '/auth/verify', { body: { email, code } });
  const user = await callApi('PATCH', '/me', { token, body: { alias, language, disclaimerAccepted: true } });
  return { token, user };
}
