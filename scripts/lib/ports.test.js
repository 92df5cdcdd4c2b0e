import { once } from 'node:events';
import { createServer } from 'node:net';
import { assertPortsFree, getDevPorts, getTestPorts, LOOPBACK_HOST } from './ports.js';

afterEach(() => jest.restoreAllMocks());

describe('ports', () => {
  it('gives tests no port of npm run dev', () => {
    const devPorts = Object.values(getDevPorts());
    expect(Object.values(getTestPorts()).filter((port) => devPorts.includes(port))).toEqual([]);
  });

  it('rejects an offset that is not a number', () => {
    jest.replaceProperty(process, 'env', { PODMOGA_PORT_OFFSET: 'abc' });
    expect(getTestPorts).toThrow('PODMOGA_PORT_OFFSET must be 0 to 9999; received "abc".');
  });

  it('names a port that is in use', async () => {
    const server = createServer().listen(0, LOOPBACK_HOST).unref();
    await once(server, 'listening');
    const { port } = server.address();

    await expect(assertPortsFree({ auth: port })).rejects.toThrow(`Port ${port} (auth) is in use`);
    server.close();
  });
});
