import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tuckin_dev';

export const devDatabaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Each database has one temporary media directory, the same on every start. */
export function getMediaDirectory(databaseUrl: string): string {
  return join(tmpdir(), `${getDatabaseName(databaseUrl)}_media`);
}

function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Exits with one line when PostgreSQL is unreachable or refuses the login, since nothing can run without it. */
async function connectToMaintenanceDatabase(): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: getSiblingDatabaseUrl('postgres'),
      connectionTimeoutMillis: 15_000,
    });
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/tuckin_dev.`,
    );
    process.exit(1);
  }
}

async function runMaintenanceQuery(queryText: string, values?: string[]): Promise<pg.QueryResult> {
  const client = await connectToMaintenanceDatabase();
  try {
    return await client.query(queryText, values);
  } finally {
    await client.end();
  }
}

export async function ensureDevDatabase(): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    getDatabaseName(devDatabaseUrl),
  ]);
  if (rowCount === 0)
    await runMaintenanceQuery(
      `create database ${quoteDatabaseName(devDatabaseUrl)} template template0 encoding 'UTF8'`,
    );
}

/** Creates a database with a generated name beside the dev database, and returns its URL. */
export async function createTemporaryDatabase(templateUrl = getSiblingDatabaseUrl('template0')): Promise<string> {
  const databaseUrl = getSiblingDatabaseUrl(`tuckin_test_${randomBytes(6).toString('hex')}`);
  await runMaintenanceQuery(
    `create database ${quoteDatabaseName(databaseUrl)} template ${quoteDatabaseName(templateUrl)} encoding 'UTF8'`,
  );
  return databaseUrl;
}

export async function dropTemporaryDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`);
  await rm(getMediaDirectory(databaseUrl), { recursive: true, force: true });
}
