import type { Documents } from '@gabarit/mobile/src/platform/documents';

/** The browser's print dialog and downloads stand in for the share sheet. */
export function createPreviewDocuments(): Documents {
  const printFrame = Object.assign(document.createElement('iframe'), { id: 'print-frame', hidden: true });
  printFrame.addEventListener('load', () => printFrame.contentWindow?.print());

  return {
    async sharePdf(_path, html) {
      printFrame.srcdoc = html;
      document.body.append(printFrame);
    },
    async shareGpx(path, xml) {
      const href = URL.createObjectURL(new Blob([xml], { type: 'application/gpx+xml' }));
      Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
      URL.revokeObjectURL(href);
    },
  };
}
