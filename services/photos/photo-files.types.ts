/** The stored photos. A `path` is a photo record's `fileUri`, relative to the app's folder. */
export interface PhotoFiles {
  /** Copies a temporary image into storage. */
  store: (temporaryUri: string, path: string) => Promise<void>;
  write: (path: string, jpeg: Uint8Array) => Promise<void>;
  read: (path: string) => Promise<Uint8Array>;
  /** 0 if the file is missing. */
  sizeOf: (path: string) => Promise<number>;
  bytesUsed: () => Promise<number>;
  /** An address that an image view can show, or null if the file is missing. */
  locate: (path: string) => Promise<string | null>;
  /** Does nothing if the file is missing. */
  remove: (path: string) => Promise<void>;
  list: () => Promise<string[]>;
  /** Whether a temporary image from before the app was last started is still there. */
  outlivedRestart: (temporaryUri: string) => boolean;
  /** Lets go of a temporary image. */
  discard: (temporaryUri: string) => void;
}
