// The production importers know nothing of the demo, and may run while the dev API is stopped. A trigger in the dev
// database therefore deletes the fictitious rows, in the import's own transaction and before it builds its snapshot.
import { randomUUID } from 'node:crypto';
import type { Queryable } from '@gabarit/backend/database/database';

export const DEMO_DATASET_LABEL = 'Demo data';

const SEEDED_ID_PREFIX = 'de300000-0000';

/** An ID that marks a report or a passage as fictitious. Those that users create are never deleted. */
export function createSeededId(): string {
  return SEEDED_ID_PREFIX + randomUUID().slice(SEEDED_ID_PREFIX.length);
}

/** Makes an import of real data delete the demo's limits, networks, reports and passages. */
export async function installDemoCleanup(database: Queryable): Promise<void> {
  await database.query(`
    CREATE OR REPLACE FUNCTION delete_demo_rows() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      -- An import of a BD TOPO file replaces the label, but only the sections that the file contains.
      DELETE FROM ign_road_limits WHERE id LIKE 'DEMO-%';
      IF NEW.provider <> 'osm' THEN RETURN NULL; END IF;

      IF EXISTS (SELECT FROM datasets WHERE provider = 'ignTe' AND label = OLD.label) THEN
        DELETE FROM te_sections;
        DELETE FROM te_overview_lines;
        DELETE FROM ign_te_structures;
        DELETE FROM prescriptions;
      END IF;
      DELETE FROM datasets WHERE label = OLD.label;
      DELETE FROM reports WHERE id::text LIKE '${SEEDED_ID_PREFIX}%';
      DELETE FROM passage_logs WHERE id::text LIKE '${SEEDED_ID_PREFIX}%';
      RETURN NULL;
    END $$;

    CREATE OR REPLACE TRIGGER demo_dataset_replaced AFTER UPDATE ON datasets FOR EACH ROW
    WHEN (OLD.label = '${DEMO_DATASET_LABEL}' AND NEW.label IS DISTINCT FROM OLD.label)
    EXECUTE FUNCTION delete_demo_rows()`);
}
