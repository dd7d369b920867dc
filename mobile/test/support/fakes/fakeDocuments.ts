export function createFakeDocuments() {
  const sharedFiles = [];
  const recordFile = async (path, content) => void sharedFiles.push({ path, content });
  return { sharedFiles, sharePdf: recordFile, shareGpx: recordFile };
}
