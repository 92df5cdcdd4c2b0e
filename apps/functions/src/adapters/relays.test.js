import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { ERROR_CODE } from '@podmoga/domain';
import { createRelayPushGateway } from './createRelayPushGateway.js';
import { createRelaySmsSender } from './createRelaySmsSender.js';

const SMS = { to: '+79161234567', text: 'Код 047593' };
const PAYLOAD = { title: 'Елена', body: 'Здравствуйте!', data: { target: '{}' } };
const DEVICE = { platform: 'android', channelId: 'user1_device1' };

let server;

/** Starts a relay that answers with `status`, or never when it is `null`. */
async function startRelay(status) {
  const requests = [];
  server = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    if (status) response.writeHead(status, { location: '/other' }).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const relay = { url: `http://127.0.0.1:${server.address().port}/send`, secret: 'secret' };
  return { relay, requests };
}

afterEach(() => server?.close().closeAllConnections());

describe('the SMS sender', () => {
  it('posts the message with the secret', async () => {
    const { relay, requests } = await startRelay(202);

    await createRelaySmsSender(relay).send(SMS);

    expect(requests).toEqual([{ authorization: 'Bearer secret', body: SMS }]);
  });

  it('rejects when the relay refuses', async () => {
    const { relay } = await startRelay(500);

    await expect(createRelaySmsSender(relay).send(SMS)).rejects.toThrow('HTTP 500');
  });

  it('rejects when the relay does not answer in time', async () => {
    const { relay } = await startRelay(null);

    const send = createRelaySmsSender({ ...relay, timeoutMs: 50 }).send(SMS);

    await expect(send).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('follows no redirect', async () => {
    const { relay, requests } = await startRelay(307);

    await expect(createRelaySmsSender(relay).send(SMS)).rejects.toThrow('fetch failed');

    expect(requests).toHaveLength(1);
  });

  it('refuses plain HTTP to any host but 127.0.0.1', async () => {
    const { relay } = await startRelay(202);
    const url = relay.url.replace('127.0.0.1', 'localhost');

    await expect(createRelaySmsSender({ ...relay, url }).send(SMS)).rejects.toThrow('https');
  });

  it('throws SMS_UNAVAILABLE without a relay', async () => {
    const send = createRelaySmsSender({ url: '' }).send(SMS);

    await expect(send).rejects.toMatchObject({ code: ERROR_CODE.SMS_UNAVAILABLE });
  });
});

describe('the push gateway', () => {
  it('posts the token, its platform and channel, and the payload', async () => {
    const { relay, requests } = await startRelay(200);

    const result = await createRelayPushGateway(relay).send('token', PAYLOAD, DEVICE);

    expect(result).toEqual({ delivered: true, tokenRejected: false });
    expect(requests[0].body).toEqual({ token: 'token', ...DEVICE, payload: PAYLOAD });
  });

  it('reports a rejected token on HTTP 410', async () => {
    const { relay } = await startRelay(410);

    const result = await createRelayPushGateway(relay).send('token', PAYLOAD, DEVICE);

    expect(result).toEqual({ delivered: false, tokenRejected: true });
  });

  it('does not blame the token for another failure', async () => {
    const { relay } = await startRelay(404);

    await expect(createRelayPushGateway(relay).send('token', PAYLOAD, DEVICE)).rejects.toThrow(
      'HTTP 404',
    );
  });

  it('skips the send without a relay', async () => {
    const result = await createRelayPushGateway({ url: '' }).send('token', PAYLOAD, DEVICE);

    expect(result).toEqual({ delivered: false, tokenRejected: false });
  });
});
