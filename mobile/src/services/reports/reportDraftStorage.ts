import { positionSchema } from '@gabarit/core/schemas/geometry';
import { MEASUREMENT_DIMENSIONS, MEASUREMENT_METHODS } from '@gabarit/core/schemas/measurement';
import { REPORT_TYPES } from '@gabarit/core/schemas/report';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { AccountContext } from '../accountContext';
import { encodeStoredValue } from '../storage/storedFormat';
import { readStoredValue } from '../storage/storedValues';

const PHOTO_DIRECTORY = 'reportDraftPhotos';

const reportDraftSchema = z.object({
  type: z.enum(REPORT_TYPES).nullable(),
  text: z.string(),
  measurementInputs: z.record(
    z.enum(MEASUREMENT_DIMENSIONS),
    z.object({ valueText: z.string(), method: z.enum(MEASUREMENT_METHODS).nullable() }),
  ),
  position: positionSchema.nullable(),
  structureId: z.string().nullish(),
  photos: z.array(z.object({ id: z.string(), uri: z.string() })),
});
const DRAFT_FORMAT = { name: 'reportDraft', version: 1, schema: reportDraftSchema };

/** The composer's content before it is sent. */
export type ReportDraft = z.infer<typeof reportDraftSchema>;
export type DraftPhoto = ReportDraft['photos'][number];

/** Holds the open composer's content, because Android can kill the app while the camera or the picker is open. */
export interface ReportDraftStorage {
  loadDraft(): Promise<ReportDraft | null>;
  saveDraft(draft: ReportDraft): Promise<void>;
  deleteDraft(): Promise<void>;
  storePhoto(temporaryUri: string): Promise<DraftPhoto>;
  deletePhotos(): Promise<void>;
}

export function createReportDraftStorage({ platform, storage }: AccountContext): ReportDraftStorage {
  const getPhotoPath = (id: string): string => `${storage.directory}/${PHOTO_DIRECTORY}/${id}.jpg`;

  /** iOS moves the document directory at each app update, so a stored `uri` can be out of date. */
  async function resolvePhoto(id: string): Promise<DraftPhoto> {
    return { id, uri: await platform.photos.getStoredPhotoUri(getPhotoPath(id)) };
  }

  return {
    async loadDraft() {
      const draft = await readStoredValue(storage.keyValues, DRAFT_FORMAT.name, DRAFT_FORMAT);
      if (!draft) return null;
      return { ...draft, photos: await Promise.all(draft.photos.map(({ id }) => resolvePhoto(id))) };
    },
    saveDraft: (draft) => storage.keyValues.setItem(DRAFT_FORMAT.name, encodeStoredValue(DRAFT_FORMAT, draft)),
    deleteDraft: () => storage.keyValues.removeItem(DRAFT_FORMAT.name),
    async storePhoto(temporaryUri) {
      const id = randomUUID();
      await platform.photos.storePhoto(temporaryUri, getPhotoPath(id));
      return resolvePhoto(id);
    },
    deletePhotos: () => storage.documentFiles.deleteDirectory(PHOTO_DIRECTORY),
  };
}
