import { detourSchema } from '@gabarit/core/guidance/detour';
import { guidanceStateSchema, INITIAL_GUIDANCE_STATE } from '@gabarit/core/guidance/guidanceState';
import { tripSchema, type Trip } from '@gabarit/core/guidance/trip';
import { passageSchema } from '@gabarit/core/schemas/passage';
import { reportSchema, type Report } from '@gabarit/core/schemas/report';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { FileStorage } from '../../platform/fileStorage';
import { createSerialExecutor } from '../storage/serialExecutor';
import { encodeStoredValue, type StoredFormat } from '../storage/storedFormat';
import { storedLineSchema } from '../storage/storedLine';
import { readStoredFile } from '../storage/storedValues';

const DIRECTORY = 'trip';

/** `geometryId` changes with the followed geometry, so that a crash between two writes cannot misplace the progress. */
const itinerarySchema = z.object({
  geometryId: z.string(),
  trip: tripSchema.extend({ plan: tripSchema.shape.plan.extend({ geometry: storedLineSchema }) }),
  detour: detourSchema.extend({ plan: detourSchema.shape.plan.extend({ geometry: storedLineSchema }) }).nullable(),
});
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

export function listDistinctReports(reports: Report[]): Report[] {
  return [...new Map(reports.map((report) => [report.id, report])).values()];
}

export function createStoredTrip(trip: Trip): StoredTrip {
  const reports = listDistinctReports(trip.plan.reports);
  return { geometryId: randomUUID(), trip, detour: null, state: INITIAL_GUIDANCE_STATE, passages: [], reports };
}

function getPartPath({ name }: { name: string }): string {
  return `${DIRECTORY}/${name}.json`;
}

export function createTripStorage(files: FileStorage): TripStorage {
  const runSerially = createSerialExecutor();
  let savedTrip: StoredTrip | null = null;

  function readPart<Value>(format: StoredFormat<Value>): Promise<Value | null> {
    return readStoredFile(files, getPartPath(format), format);
  }

  function writePart<Value>(format: StoredFormat<Value>, value: Value): Promise<void> {
    return files.writeText(getPartPath(format), encodeStoredValue(format, value));
  }

  async function loadTrip(): Promise<StoredTrip | null> {
    const itinerary = await readPart(ITINERARY_FORMAT);
    if (!itinerary) return null;
    // A phone that loses power can leave its last written file empty. Guidance needs only the itinerary.
    const log = (await readPart(LOG_FORMAT)) ?? { passages: [], reports: createStoredTrip(itinerary.trip).reports };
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

  async function deleteTrip(): Promise<void> {
    savedTrip = null;
    // The itinerary goes first, so that a crash never leaves a part of the trip to resume.
    await files.deleteFile(getPartPath(ITINERARY_FORMAT));
    await files.deleteDirectory(DIRECTORY);
  }

  return {
    loadTrip,
    saveTrip: (storedTrip) => runSerially(() => saveTrip(storedTrip)),
    deleteTrip: () => runSerially(deleteTrip),
  };
}
