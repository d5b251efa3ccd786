import type { Day } from "../dates";

export type OutgoingFile = { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> };

export type PickedFile = {
  size: number;
  read: () => Promise<Uint8Array>;
  /** Removes the picker's own copy. */
  discard: () => void;
};

/** Resolves with false if the user is known to have backed out. */
export type Deliver = (files: readonly OutgoingFile[]) => Promise<boolean>;

/** The private folder that holds the safety copy. */
export type CopyFolder = {
  /** The day on which the copy was written, if there is one. */
  day: () => Day | undefined;
  read: (day: Day) => Promise<Uint8Array>;
  /** At every moment the old copy or the new one is there whole. */
  write: (day: Day, bytes: Uint8Array) => void;
  remove: () => void;
};

/** The device's files. Every call can throw. */
export type Files = {
  share: Deliver;
  /** Only where the share sheet may offer no way to keep a file. */
  saveToFolder?: Deliver;
  pick: () => Promise<PickedFile | undefined>;
  /** Removes what sharing and picking left in the cache. */
  clearCache: () => void;
  /** A browser has none. */
  copyFolder?: CopyFolder;
};
