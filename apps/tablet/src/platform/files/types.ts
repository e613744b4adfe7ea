export interface ShownFile {
  uri: string;
  /** Frees whatever `uri` holds. */
  release(): void;
}

/** Files that the app keeps. Paths are relative, because the app's own folder moves when iOS updates it. */
export interface Folder {
  /** Writes all of the file or none of it. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array | undefined>;
  has(path: string): Promise<boolean>;
  remove(path: string): Promise<void>;
  /** An address at which an `Image` can show the file. */
  show(path: string): Promise<ShownFile | undefined>;
}

export type OpenFolder = (name: string) => Folder;

/** How much more the app may store on this device. */
export type FreeBytes = () => Promise<number>;
