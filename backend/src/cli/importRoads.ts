import type { OsmSummary } from '@gabarit/routing/osm/importOsm';
import { createLogger } from '../config/logger';
import { parseSettings, storageSettingsSchema } from '../config/settings';
import { createDatabase } from '../database/database';
import { applyMigrations } from '../database/migrations';
import { importRoads } from '../importers/roads/importRoads';
import { runCommand } from './runCommand';

function printSummary(summary: OsmSummary): void {
  const rows = {
    'Data date': summary.sourceUpdatedAt ?? 'not stated',
    'Drivable ways': summary.wayCount,
    'Graph nodes': summary.nodeCount,
    'Graph edges': summary.edgeCount,
    Structures: summary.structureCount,
    'Turn restrictions': summary.turnRestrictionCount,
    'Turn restrictions skipped': summary.skippedTurnRestrictionCount,
    'Nodes missing from the file': summary.missingNodeCount,
    'Unreadable limit values': summary.unreadableLimitCount,
    'Duration (s)': Math.round(process.uptime()),
    'Peak memory (MB)': Math.round(process.resourceUsage().maxRSS / 1_024),
  };
  console.log('The new road graph is active.');
  for (const [name, value] of Object.entries(rows)) {
    console.log(`  ${name.padEnd(28)}${value.toLocaleString('en').padStart(12)}`);
  }
}

runCommand(async () => {
  const [pbfPath, ...extraArguments] = process.argv.slice(2);
  if (!pbfPath || pbfPath.startsWith('-') || extraArguments.length > 0) {
    throw new Error('Usage: npm run import:roads -- FILE.osm.pbf');
  }
  const settings = parseSettings(storageSettingsSchema, process.env);
  await applyMigrations(settings.DATABASE_URL);
  const database = createDatabase(settings.DATABASE_URL, createLogger('warn'));
  try {
    const dataDirectory = settings.DATA_DIRECTORY;
    printSummary(await importRoads({ database, dataDirectory, pbfPath, reportProgress: console.log }));
  } finally {
    await database.end();
  }
});
