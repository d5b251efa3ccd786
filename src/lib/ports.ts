/** The part of async-storage's interface that the app uses. */
export type Storage = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type Clock = {
  /** Milliseconds since the epoch. */
  now: () => number;
  /** The device's present IANA time zone. */
  zone: () => string;
};
