import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Starts the server with its fakes, on a temporary database and a free port. `--peer` adds a second instance. */
export async function startServerProcess(commandArguments = []) {
  const child = fork('test/support/standalone_server.ts', commandArguments, {
    cwd: path.resolve('server'),
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const [urls] = await Promise.race([once(child, 'message'), exit]);
  if (!urls?.url) throw new Error(`The server exited with code ${child.exitCode} before it listened`);
  return {
    ...urls,
    async stopServer() {
      child.disconnect();
      await exit;
    },
  };
}
