/** A4, in points. */
export const PDF_PAGE = { widthPt: 595, heightPt: 842, marginPt: 36 };

/** Writes a file at `path`, relative to the root of `Platform.cacheFiles`, and opens the share sheet with it. */
export interface Documents {
  sharePdf(path: string, html: string): Promise<void>;
  shareGpx(path: string, xml: string): Promise<void>;
}
