export interface PhotoStorage {
  writePhoto(objectKey: string, jpeg: Buffer): Promise<void>;
  readPhoto(objectKey: string): Promise<Buffer>;
  deletePhoto(objectKey: string): Promise<void>;
}
