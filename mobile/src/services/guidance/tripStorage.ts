import { detourSchema } from '@gabarit/core/guidance/detour';
import { guidanceStateSchema, INITIAL_GUIDANCE_STATE } from '@gabarit/core/guidance/guidanceState';
import { tripSchema } from '@gabarit/core/guidance/trip';
import { passageSchema } from '@gabarit/core/schemas/passage';
import { reportSchema } from '@gabarit/core/schemas/report';
import { z } from 'zod';
import type { FileStorage } from '../../platform/fileStorage';
import { createSerialExecutor } from '../storage/serialExecutor';
import { decodeStoredValue, encodeStoredValue, type StoredFormat } from '../storage/storedFormat';

const DIRECTORY = 'trip';

/** `geometryId` changes with the followed geometry, so that a crash between two writes cannot misplace the progress. */
const itinerarySchema = z.object({ geometryId: z.string(), trip: tripSchema, detour: detourSchema.nullable() });
const progressSchema = z.object({ geometryId: z.string(), state: guidanceStateSchema });
const logSchema = z.object({ passages: z.array(passageSchema), reports: z.array(reportSchema) });

// Three files, because the large parts change rarely and the progress every few seconds.
const ITINERARY_FORMAT = { name: 'itinerary', version: 1, schema: itinerarySchema };
const PROGRESS_FORMAT = { name: 'progress', version: 1, schema: progressSchema };
const LOG_FORMAT = { name: 'log', version: 1, schema: logSchema };

export type StoredTrip = z.infer<typeof itinerarySchema> & z.infer<typeof progressSchema> & z.infer<typeof logSchema>;

export interface TripStorage {
  loadTrip(): Promise<StoredTrip | null>;
  /** Writes the progress, and the other parts if they changed. */
  saveTrip(storedTrip: StoredTrip): Promise<void>;
  deleteTrip(): Promise<void>;
}

export function createTripStorage(files: FileStorage): TripStorage {
  const runSerially = createSerialExecutor();
  let savedTrip: StoredTrip | null = null;

  async function readPart<Value>(format: StoredFormat<Value>): Promise<Value | null> {
    const text = await files.readText(`${DIRECTORY}/${format.name}.json`);
    return text === null ? null : decodeStoredValue(format, text);
  }

  function writePart<Value>(format: StoredFormat<Value>, value: Value): Promise<void> {
    return files.writeText(`${DIRECTORY}/${format.name}.json`, encodeStoredValue(format, value));
  }

  async function loadTrip(): Promise<StoredTrip | null> {
    const itinerary = await readPart(ITINERARY_FORMAT);
    const log = await readPart(LOG_FORMAT);
    if (!itinerary || !log) return null;
    const progress = await readPart(PROGRESS_FORMAT);
    const state = progress?.geometryId === itinerary.geometryId ? progress.state : INITIAL_GUIDANCE_STATE;
    savedTrip = { ...itinerary, ...log, state };
    return savedTrip;
  }

  async function saveTrip(storedTrip: StoredTrip): Promise<void> {
    const { geometryId, trip, detour, state, passages, reports } = storedTrip;
    if (passages !== savedTrip?.passages || reports !== savedTrip.reports)
      await writePart(LOG_FORMAT, { passages, reports });
    if (geometryId !== savedTrip?.geometryId) await writePart(ITINERARY_FORMAT, { geometryId, trip, detour });
    await writePart(PROGRESS_FORMAT, { geometryId, state });
    savedTrip = storedTrip;
  }

  function deleteTrip(): Promise<void> {
    savedTrip = null;
    return files.deleteDirectory(DIRECTORY);
  }

  return {
    loadTrip,
    saveTrip: (storedTrip) => runSerially(() => saveTrip(storedTrip)),
    deleteTrip: () => runSerially(deleteTrip),
  };
}
