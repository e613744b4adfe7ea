/** Opens the system's print dialogue on a finished PDF. Cancelling is not an error. */
export type PrintPdf = (pdf: { name: string; bytes: Uint8Array }) => Promise<void>;
