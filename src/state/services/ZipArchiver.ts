/** `sizeBytes` is the uncompressed size that the entry's header declares. */
export type ZipEntry = { path: string; sizeBytes: number; isDirectory: boolean };

export type ZipArchiver = {
  /** Puts the contents of `sourceDirectory` at the root of a new archive at `zipPath`. */
  createArchive(sourceDirectory: string, zipPath: string): Promise<void>;
  /** Rejects when `zipPath` is not a readable archive. */
  listEntries(zipPath: string): Promise<ZipEntry[]>;
  /** Can leave partial output, and can resolve for an incomplete archive. */
  extractArchive(zipPath: string, outputDirectory: string): Promise<void>;
};
