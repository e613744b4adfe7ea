export const MEGABYTE = 1024 * 1024;

/** Stated in `docs/hosting.md`. */
export const LIMITS = {
  bodyBytes: 64 * 1024,
  nesting: 32,
  imageBytes: 25 * MEGABYTE,
  pdfBytes: 100 * MEGABYTE,
  /** On each server, for each device that is signed in. */
  deviceRequestsPerMin: 12_000,
  /** On each server, for each network address, of the calls that need no account. */
  publicRequestsPerMin: 1200,
  signInWindowMin: 15,
  signInFailures: { accountAtAddress: 10, account: 50, address: 100 },
  csvCertificates: 50_000,
  workbookCertificates: 5000,
  accessTokenMin: 15,
  sessionDays: 90,
  linkDays: 7,
} as const;
