import { findExecutable, startProcess, waitUntilReady } from './processes.js';

const READY_OPTIONS = { name: 'The server', readyText: 'ready', failureText: 'failed', onLog() {} };

const startNode = (source) => startProcess(process.execPath, ['-e', source], { stdio: 'pipe' });

describe('findExecutable', () => {
  it('names a missing prerequisite and how to get it', () => {
    expect(() => findExecutable(['podmoga-missing-tool'], 'Install it.')).toThrow(
      'podmoga-missing-tool was not found on PATH. Install it.',
    );
  });
});

describe('startProcess', () => {
  it('stops a running server', async () => {
    const server = startNode("console.log('ready'); setInterval(() => {}, 1000)");
    await waitUntilReady(server, READY_OPTIONS);

    await server.stop();

    expect(server.child.signalCode).toBe('SIGINT');
  });
});

describe('waitUntilReady', () => {
  it('rejects when the server exits before it is ready', async () => {
    const server = startNode('process.exitCode = 1');
    await expect(waitUntilReady(server, READY_OPTIONS)).rejects.toThrow('The server did not start');
  });

  it('rejects with the output of a server that started after a failure', async () => {
    const server = startNode("console.log('load failed\\nready')");
    await expect(waitUntilReady(server, READY_OPTIONS)).rejects.toThrow('load failed');
  });
});
