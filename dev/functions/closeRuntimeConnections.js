import { subscribe } from 'node:diagnostics_channel';

/**
 * With all functions in one process, the emulator names the next function over IPC and sends its
 * request over HTTP. On a kept-alive connection the request can be read first, and then reaches
 * the previous function. A new connection takes a turn of the event loop, so the name comes first.
 * @returns {void}
 */
export function closeRuntimeConnections() {
  subscribe('http.server.request.start', ({ response }) => {
    response.setHeader('Connection', 'close');
  });
}
