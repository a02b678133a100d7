export type ResizeRequest = {
  sourcePath: string;
  outputPath: string;
  maxLongEdgePx: number;
  encoding: { format: 'jpeg'; quality: number } | { format: 'png' };
};

export type ImageProcessor = {
  /**
   * Writes an upright copy without metadata at `outputPath`, and never enlarges.
   * Rejects when `sourcePath` is missing or is not a decodable image.
   */
  resizeImage(request: ResizeRequest): Promise<void>;
};

export type PhotoLibrary = {
  /**
   * Resolves with the paths of temporary copies, which the caller deletes; empty when cancelled.
   * A path has no file when the system could not load that image.
   */
  pickImages(options: { allowsMultiple: boolean }): Promise<string[]>;
};

export type CameraPermission = {
  /** Prompts when necessary, and resolves with whether the camera may be used. */
  requestAccess(): Promise<boolean>;
};
