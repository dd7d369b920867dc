import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PDF_PAGE, type Documents } from '../documents';

function createCacheFile(path: string): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** A file outlives its share sheet, because the receiving app can read it later. */
export function createExpoDocuments(): Documents {
  return {
    async sharePdf(path, html) {
      const { widthPt, heightPt, marginPt } = PDF_PAGE;
      const file = createCacheFile(path);
      const { uri: printedUri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        // iOS takes its margins from here, and Android from the document's @page rule.
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android would apply the phone's font scale to the page.
        textZoom: 100,
      });
      new File(printedUri).moveSync(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    async shareGpx(path, xml) {
      const file = createCacheFile(path);
      file.write(xml);
      await shareAsync(file.uri, { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' });
    },
  };
}
