import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts the server with its fakes, on a temporary database and a free port. */
export async function startServerProcess(commandArguments = []) {
  const child = fork('test/support/standalone_server.ts', commandArguments, {
    cwd: path.resolve('server'),
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exit]);
  if (typeof url !== 'string') throw new Error(`The server exited with code ${child.exitCode} before it listened`);
  return {
    url,
    async stopServer() {
      child.disconnect();
      await exit;
    },
  };
}
