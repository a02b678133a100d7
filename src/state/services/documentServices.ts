import type { PageSetup } from '../../utils/documents/getPageSetup';

/** The result of a system dialog. Cancelling is never an error. */
export type DialogOutcome = 'completed' | 'cancelled';

export type PdfRenderer = {
  /** Writes a new file at `outputPath`. The renderer applies the page size and margins. */
  renderPdf(input: { html: string; pageSetup: PageSetup; outputPath: string }): Promise<void>;
};

export type Printer = {
  /** Rejects when the file is missing or the system cannot print. */
  printPdf(path: string): Promise<DialogOutcome>;
};

export type FileSharer = {
  /**
   * `path` must be inside `temporaryDirectory`; its last segment is the name that recipients see.
   * `completed` does not prove delivery. Rejects when the system cannot share.
   */
  shareFile(input: { path: string; mimeType: string }): Promise<DialogOutcome>;
};

export type DocumentPicker = {
  /** Lets the user pick a zip file, and copies it to `outputPath`. */
  importZipFile(outputPath: string): Promise<DialogOutcome>;
  /** Copies `path` to a location that the user picks, under its current file name. */
  exportFile(input: { path: string; mimeType: string }): Promise<DialogOutcome>;
};
