import { startSmtpServer } from '@podmoga/dev-fakes/server/index.js';
import { createSmtpEmailSender } from './createSmtpEmailSender.js';

const MAIL = { to: 'user@example.com', subject: 'Ваш код', text: 'Имя <b>Әлия</b>, код 047593' };

let server;
let settings;

beforeEach(async () => {
  server = await startSmtpServer();
  const { host, port } = server;
  settings = { host, port, from: 'Podmoga <no-reply@example.com>', user: 'user', password: 'pw' };
});

afterEach(() => server.stop());

it('delivers the subject and the text unchanged', async () => {
  await createSmtpEmailSender({ ...settings, requireTls: false }).send(MAIL);

  expect(server.received).toMatchObject([
    { ...MAIL, from: 'no-reply@example.com', text: expect.stringContaining(MAIL.text) },
  ]);
});

it('sends nothing to a server without TLS by default', async () => {
  await expect(createSmtpEmailSender(settings).send(MAIL)).rejects.toMatchObject({ code: 'ETLS' });

  expect(server.received).toEqual([]);
});
