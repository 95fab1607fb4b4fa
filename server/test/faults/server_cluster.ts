import { fork } from 'node:child_process';
import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { START_TIME } from '../support/test_server.ts';

const INSTANCE_COUNT = 2;
const APPLICATION_NAME = 'tuckin_fault_instance';

/** Server processes on the database and the fake PayPal of the test's own `server`. */
export class ServerCluster {
  instances = [];
  /** Instances that exited without being killed. */
  crashCount = 0;

  constructor(server) {
    const databaseUrl = new URL(server.databaseUrl);
    databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
    this.database = server.database;
    this.settings = {
      databaseUrl,
      payPalUrl: server.context.fakePayPal.url,
      startTime: START_TIME,
      startedAtMs: Date.now(),
    };
  }

  async startInstance() {
    const child = fork(new URL('server_instance.ts', import.meta.url), {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, INSTANCE_SETTINGS: JSON.stringify(this.settings) },
    });
    const exit = once(child, 'exit').then(() => {
      if (!child.killed) this.crashCount += 1;
      return [];
    });
    const [url] = await Promise.race([once(child, 'message'), exit]);
    if (!url) throw new Error(`An instance exited with code ${child.exitCode} before it listened`);
    this.instances.push({ child, url, exit });
  }

  startMissingInstances() {
    return Promise.all(Array.from({ length: INSTANCE_COUNT - this.instances.length }, () => this.startInstance()));
  }

  async killOldestInstance() {
    const { child, exit } = this.instances.shift();
    child.kill('SIGKILL');
    await exit;
  }

  /** Ends every database connection of the instances, their LISTEN connections included. */
  cutConnections() {
    return this.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${APPLICATION_NAME}`);
  }

  async stopInstances() {
    while (this.instances.length > 0) await this.killOldestInstance();
  }
}
