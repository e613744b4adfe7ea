export interface PickedDocument {
  name: string;
  bytes: Uint8Array;
}

/** Asks the user for one file of these types. Gives nothing if they cancel. */
export type PickDocument = (mimeTypes: string[]) => Promise<PickedDocument | undefined>;
