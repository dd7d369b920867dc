import { parseSettings } from '../config/settings';
import { createDiskPhotoStorage } from './diskPhotoStorage';
import type { PhotoStorage } from './photoStorage';
import { createS3PhotoStorage, s3SettingsSchema } from './s3PhotoStorage';

/** Uses S3 as soon as one of its settings is present, so that an incomplete set fails instead of filling the disk. */
export function createPhotoStorage(environment: NodeJS.ProcessEnv, dataDirectory: string): PhotoStorage {
  const hasS3Setting = Object.keys(s3SettingsSchema.shape).some((name) => environment[name]);
  return hasS3Setting
    ? createS3PhotoStorage(parseSettings(s3SettingsSchema, environment))
    : createDiskPhotoStorage(dataDirectory);
}
