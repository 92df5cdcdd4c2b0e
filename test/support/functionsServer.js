import { once } from 'node:events';
import express from 'express';
import { HttpsError } from 'firebase-functions/v2/https';

/** Reads the caller from the unsigned ID token that the Auth emulator issued. */
function parseCaller(request) {
  const payload = request.get('authorization')?.split('.')[1];
  if (!payload) return {};
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return { uid: claims.sub, claims };
}

/**
 * Serves callables and HTTP endpoints on a free loopback port, as `<url>/<function name>`.
 * @param {Record<string, object>} functions The result of `createFunctions`.
 * @param {(name: string, data: object, caller: object) => Promise<unknown>} callFunction
 * @returns {Promise<{url: string, stop: () => Promise<void>}>}
 */
export async function startFunctionsServer(functions, callFunction) {
  const app = express().use(express.json({ limit: '32mb' }));
  app.use('/:name', async (request, response) => {
    const { name } = request.params;
    if (functions[name]?.__endpoint.httpsTrigger) return functions[name](request, response);
    try {
      response.json({ result: await callFunction(name, request.body.data, parseCaller(request)) });
    } catch (error) {
      const httpsError =
        error instanceof HttpsError ? error : new HttpsError('internal', error.stack);
      response.status(httpsError.httpErrorCode.status).json({ error: httpsError });
    }
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
