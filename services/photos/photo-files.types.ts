/** The stored photos. A `path` is a photo record's `fileUri`, relative to the app's folder. */
export interface PhotoFiles {
  /** Copies a temporary image into storage. */
  store: (temporaryUri: string, path: string) => Promise<void>;
  /** An address that an image view can show, or null if the file is missing. */
  locate: (path: string) => Promise<string | null>;
  /** Does nothing if the file is missing. */
  remove: (path: string) => Promise<void>;
  list: () => Promise<string[]>;
  /** Lets go of a temporary image. */
  discard: (temporaryUri: string) => void;
}
