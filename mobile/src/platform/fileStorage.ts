/** Text files under one root directory. Paths are relative and use `/`. */
export interface FileStorage {
  /** Returns null for a missing file. */
  readText(path: string): Promise<string | null>;
  /** Creates missing directories. A crash leaves the previous text or the new one, never a part. */
  writeText(path: string, text: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}
