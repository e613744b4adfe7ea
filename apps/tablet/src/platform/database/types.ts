import type { SqlDriver } from '@airtest/sync';

export interface Databases {
  /**
   * Resolves once this is the only running copy of the app with the databases. If another has them, `onWait` is
   * called first, with a way to ask it to let go.
   */
  claim(onWait: (takeOver: () => void) => void): Promise<void>;
  open(name: string): Promise<SqlDriver>;
}
