// Under `npm run test:cluster`, gives each test server its own PostgreSQL database and its own folder in the S3 store.
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

interface Cluster {
  postgresUrl: string;
  restartPostgres: [program: string, args: string[], options: object];
  s3: Record<string, string>;
}

const cluster: Cluster | null = JSON.parse(process.env.GUIDE_TEST_CLUSTER ?? 'null');

export const onCluster = !!cluster;

async function administer(statement: string) {
  const { Client } = await import('pg');
  const client = new Client(cluster!.postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function freshBackingServices(): Promise<{ env: Record<string, string>; release(): Promise<void> }> {
  if (!cluster) return { env: {}, release: async () => {} };
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    env: { DATABASE_URL: new URL(name, cluster.postgresUrl).href, ...cluster.s3, S3_PREFIX: name },
    release: () => administer(`drop database ${name} with (force)`),
  };
}

/** Stops the test run's own PostgreSQL as a crash would, and starts it again. */
export const restartPostgres = () => promisify(execFile)(...cluster!.restartPostgres);
