// Serves the exported browser preview, and the dev API on a temporary database, until Playwright sends SIGTERM.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runCommand } from '@gabarit/backend/cli/runCommand';
import { createTestDatabase } from '@gabarit/backend/testing/testDatabase';
import { readDevSettings } from '@gabarit/dev/api/devSettings';
import { startDevApi } from '@gabarit/dev/api/startDevApi';
import { spawnExpo } from '@gabarit/dev/spawnExpo';
import express from 'express';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../../dev/preview/dist', import.meta.url));

async function exportPreview() {
  const [exitCode] = await once(spawnExpo('preview', ['export', '--platform', 'web', '--no-minify']), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with status ${exitCode}`);
}

runCommand(async () => {
  await exportPreview();
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'gabarit-e2e-'));
  try {
    const api = await startDevApi(
      readDevSettings({ DATABASE_URL: database.url, DATA_DIRECTORY: dataDirectory, PORT: '0' }),
    );
    const previewServer = express().use(express.static(EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
    await once(previewServer, 'listening');
    console.log(`Preview ready at http://127.0.0.1:${previewServer.address().port}/?apiPort=${api.port}`);
    await once(process, 'SIGTERM');
    previewServer.close();
    await api.stopServer();
  } finally {
    await database.dropDatabase();
    await rm(dataDirectory, { recursive: true });
  }
});
