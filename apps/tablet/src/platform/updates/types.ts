/** `saving` and `unsaved` mean that the app would not yet open without a network. */
export type AppCopy = 'saving' | 'unsaved' | 'current' | 'updateReady';

/** The device's own copy of the app. */
export interface Updates {
  /** Saves the app on the device, and looks for a new version from then on. */
  start(): void;
  state(): AppCopy;
  subscribe(listener: () => void): () => void;
  /** Starts the app afresh, in its new version if one is ready. */
  restart(): void;
}
