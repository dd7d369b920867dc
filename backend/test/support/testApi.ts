import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import winston from 'winston';
import { createDiskPhotoStorage } from '../../src/adapters/diskPhotoStorage';
import { createStoreReceiptVerifier } from '../../src/adapters/receiptVerifier';
import { createApp } from '../../src/app';
import { createLogger } from '../../src/config/logger';
import { createDatabase } from '../../src/database/database';
import { insertSession } from '../../src/repositories/sessionRepository';
import { findOrInsertUser, updateUser } from '../../src/repositories/userRepository';
import { createRoutingEngine } from '../../src/routing/routingEngine';
import { startServer } from '../../src/startServer';
import { createTestDatabase } from './testDatabase';

/** A migrated database and a data directory, removed after the test file. Call it at the top level of the file. */
export async function createTestStorage() {
  const testDatabase = await createTestDatabase(inject('templateDatabaseName'));
  const dataDirectory = await mkdtemp(join(tmpdir(), 'gabarit-test-'));
  afterAll(async () => {
    await testDatabase.dropDatabase();
    await rm(dataDirectory, { recursive: true });
  });
  return { databaseUrl: testDatabase.url, dataDirectory };
}

function createRecordingLogger(logLines) {
  const stream = new Writable({
    write(line, _encoding, callback) {
      logLines.push(String(line));
      callback();
    },
  });
  return createLogger('http').clear().add(new winston.transports.Stream({ stream }));
}

/**
 * Starts an API instance that stops after the test file. Call it at the top level of the file.
 * Pass another instance's `storage` to share its database. Other options but `databaseTimeouts` replace dependencies.
 */
export async function startTestApi({ storage, databaseTimeouts, ...dependencyOverrides } = {}) {
  storage ??= await createTestStorage();
  const logLines = [];
  const deliveredCodes = [];
  const logger = createRecordingLogger(logLines);
  const database = createDatabase(storage.databaseUrl, logger, databaseTimeouts);
  const dependencies = {
    database,
    logger,
    routingEngine: await createRoutingEngine({ dataDirectory: storage.dataDirectory, logger, workerCount: 1 }),
    photoStorage: createDiskPhotoStorage(storage.dataDirectory),
    receiptVerifier: createStoreReceiptVerifier({}),
    codeDelivery: {
      async deliverCode(message) {
        deliveredCodes.push(message);
        return {};
      },
    },
    rateLimitPerMinute: 100_000,
    trustedProxyCount: 0,
    ...dependencyOverrides,
  };
  const server = await startServer(createApp(dependencies), dependencies, 0);
  let shutdown;
  const stopServer = () => (shutdown ??= server.stopServer());
  afterAll(stopServer);
  const url = `http://127.0.0.1:${server.port}`;
  const createClient = (token) => supertest.agent(url).auth(token, { type: 'bearer' });

  /** An account that has accepted the disclaimer, with an authenticated client. */
  async function createUser({ role = 'user', alias = 'Test driver' } = {}) {
    const { id } = await findOrInsertUser(database, { email: `${randomUUID()}@example.com`, alias, language: 'fr' });
    await database.query('UPDATE users SET role = $2 WHERE id = $1', [id, role]);
    const user = await updateUser(database, id, { disclaimerAccepted: true });
    const token = await insertSession(database, id);
    return { user, token, client: createClient(token) };
  }

  return {
    url,
    storage,
    database,
    dependencies,
    logLines,
    deliveredCodes,
    anonymousClient: supertest(url),
    createClient,
    createUser,
    stopServer,
  };
}
