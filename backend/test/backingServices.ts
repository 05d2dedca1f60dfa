// Under `npm run test:cluster`, gives each test server its own PostgreSQL database and its own folder in the S3 store.
import { randomBytes } from 'node:crypto';

const { GUIDE_TEST_POSTGRES: postgresUrl, GUIDE_TEST_S3: s3Settings } = process.env;

export const onCluster = !!postgresUrl;

async function administer(statement: string) {
  const { Client } = await import('pg');
  const client = new Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function freshBackingServices(): Promise<{ env: Record<string, string>; release(): Promise<void> }> {
  if (!postgresUrl || !s3Settings) return { env: {}, release: async () => {} };
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    env: { DATABASE_URL: new URL(name, postgresUrl).href, ...JSON.parse(s3Settings), S3_PREFIX: name },
    release: () => administer(`drop database ${name} with (force)`),
  };
}
