import { Directory, File } from 'expo-file-system';
import type { FileStorage } from '../fileStorage';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/**
 * expo-file-system cannot replace a file atomically. A write therefore fills `path.partial`, renames it to
 * `path.next` once complete, and only then replaces `path`. A `path.next` left by a crash is the newest text.
 */
export function createExpoFileStorage(rootDirectory: Directory): FileStorage {
  const getFile = (path: string): File => new File(rootDirectory, path);

  function commitPendingWrite(path: string): void {
    const nextFile = getFile(`${path}.next`);
    if (nextFile.exists) nextFile.moveSync(getFile(path), { overwrite: true });
  }

  return {
    async readText(path) {
      commitPendingWrite(path);
      const file = getFile(path);
      return file.exists ? file.textSync() : null;
    },
    async writeText(path, text) {
      commitPendingWrite(path);
      const partialFile = getFile(`${path}.partial`);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(text);
      partialFile.moveSync(getFile(`${path}.next`));
      commitPendingWrite(path);
    },
    async deleteFile(path) {
      commitPendingWrite(path);
      deleteIfPresent(getFile(path));
    },
    async deleteDirectory(path) {
      deleteIfPresent(new Directory(rootDirectory, path));
    },
  };
}
