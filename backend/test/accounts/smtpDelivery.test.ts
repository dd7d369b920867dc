import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { createSmtpCodeDelivery } from '../../src/adapters/codeDelivery';

const receivedEmails = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, callback) =>
    callback(password === 'secret' ? null : new Error('Wrong password'), { user: username }),
  async onData(stream, _session, callback) {
    receivedEmails.push(await PostalMime.parse(await buffer(stream)));
    callback();
  },
});
const listener = smtpServer.listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

const SETTINGS = {
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(listener.address().port),
  SMTP_SECURITY: 'none',
  SMTP_USER: 'gabarit',
  SMTP_PASSWORD: 'secret',
  SMTP_FROM: 'code@gabarit.test',
};
const MESSAGE = { email: 'driver@example.com', language: 'fr', code: '042917' };

test('the e-mail goes from Gabarit to the requested address', async () => {
  await createSmtpCodeDelivery(SETTINGS).deliverCode(MESSAGE);

  expect(receivedEmails.at(-1)).toMatchObject({
    from: { name: 'Gabarit', address: 'code@gabarit.test' },
    to: [{ address: 'driver@example.com' }],
  });
});

test.each([
  ['fr', '042917 est votre code Gabarit'],
  ['en', '042917 is your Gabarit code'],
  ['es', '042917 es su código de Gabarit'],
  ['it', '042917 è il tuo codice Gabarit'],
  ['de', '042917 ist Ihr Gabarit-Code'],
  ['nl', '042917 is uw Gabarit-code'],
])('the e-mail in %s carries the code in its subject and both bodies', async (language, subject) => {
  await createSmtpCodeDelivery(SETTINGS).deliverCode({ ...MESSAGE, language });

  const body = expect.stringContaining('042917');
  expect(receivedEmails.at(-1)).toMatchObject({ subject, text: body, html: body });
});

test('a refused login fails the delivery', async () => {
  const delivery = createSmtpCodeDelivery({ ...SETTINGS, SMTP_PASSWORD: 'wrong' });

  await expect(delivery.deliverCode(MESSAGE)).rejects.toMatchObject({ code: 'EAUTH' });
});

test('by default no code is sent to a server without TLS', async () => {
  const delivery = createSmtpCodeDelivery({ ...SETTINGS, SMTP_SECURITY: undefined });

  await expect(delivery.deliverCode(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
});

test.each(['SMTP_HOST', 'SMTP_FROM', 'SMTP_PASSWORD'])('a missing %s is named at start', (name) => {
  expect(() => createSmtpCodeDelivery({ ...SETTINGS, [name]: '' })).toThrow(name);
});
