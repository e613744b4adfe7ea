/** A random UUID. */
export type NewId = () => string;

/** The SHA-256 of the bytes, in lower-case hexadecimal. */
export type Sha256 = (bytes: Uint8Array) => Promise<string>;
