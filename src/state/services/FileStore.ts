/**
 * Paths are absolute and plain, never URIs. Every write creates missing parent directories.
 * `copyFile` and `moveFile` reject when `targetPath` exists.
 */
export type FileStore = {
  /** Persistent storage. Its location can change between launches, so rows hold relative paths. */
  privateDirectory: string;
  /** A directory inside the system cache. The app empties it at launch. */
  temporaryDirectory: string;
  hasFile(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** The names of the entries directly in `directory`; empty when it does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  getFileSize(path: string): Promise<number>;
  /** SHA-256 as lowercase hexadecimal. */
  hashFile(path: string): Promise<string>;
  /** Null when the system does not report it. */
  getFreeBytes(): Promise<number | null>;
  /** A URI that `Image` and `PdfViewer` can load. */
  getDisplayUri(path: string): Promise<string>;
};
