export interface OutgoingFile {
  /** The name that the receiver sees, with its extension. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Hands a file to the share sheet, or downloads it where there is none. Cancelling is not an error. */
export type ShareFile = (file: OutgoingFile) => Promise<void>;
