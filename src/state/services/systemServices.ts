export type Clock = { getCurrentTime(): Date };

/** Small UI settings that are not part of a backup. */
export type Preferences = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type LinkOpener = {
  /** Rejects when no app opens `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
};

export type BackButton = {
  /** Sends Android's back button to `listener` alone, until the returned function is called. */
  interceptPresses(listener: () => void): () => void;
};

export type Haptics = {
  /** Never throws. */
  playKeyPress(): void;
};
