/** What importing a font or another bundled file gives. */
export type BundledFile = number | string;

/** The bytes of a file that ships with the app, with or without a connection. */
export type ReadAsset = (file: BundledFile) => Promise<Uint8Array>;
