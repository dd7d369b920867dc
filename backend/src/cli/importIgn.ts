import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createLogger } from '../config/logger';
import { parseSettings, storageSettingsSchema } from '../config/settings';
import { createDatabase } from '../database/database';
import { applyMigrations } from '../database/migrations';
import { importBdTopoFile, importIgnFromWfs } from '../importers/ign/importIgnData';
import { runCommand } from './runCommand';

const settingsSchema = storageSettingsSchema.extend({
  IGN_WFS_URL: z.url({ protocol: /^https?$/ }).default('https://data.geopf.fr/wfs/ows'),
});

function readBdTopoPath(): string | undefined {
  try {
    return parseArgs({ options: { bdtopo: { type: 'string' } } }).values.bdtopo;
  } catch (error) {
    throw new Error('Usage: npm run import:ign [-- --bdtopo FILE.geojson]', { cause: error });
  }
}

runCommand(async () => {
  const filePath = readBdTopoPath();
  const settings = parseSettings(settingsSchema, process.env);
  await applyMigrations(settings.DATABASE_URL);
  const database = createDatabase(settings.DATABASE_URL, createLogger('warn'));
  const options = { database, dataDirectory: settings.DATA_DIRECTORY, reportProgress: console.log };
  try {
    const { recordCounts, warnings } =
      filePath === undefined
        ? await importIgnFromWfs({ ...options, wfsUrl: settings.IGN_WFS_URL })
        : await importBdTopoFile({ ...options, filePath });
    for (const warning of warnings) console.warn(`Warning: ${warning}`);
    for (const [recordKind, recordCount] of Object.entries(recordCounts)) console.log(`${recordKind}: ${recordCount}`);
  } finally {
    await database.end();
  }
});
