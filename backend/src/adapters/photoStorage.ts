export interface PhotoStorage {
  writePhoto(objectKey: string, jpeg: Buffer): Promise<void>;
  /** Rejects for a missing object. */
  readPhoto(objectKey: string): Promise<Buffer>;
  /** Succeeds for a missing object. */
  deletePhoto(objectKey: string): Promise<void>;
}
