import { pathToFileURL } from 'node:url';

/** Under test, importing a bundled file gives its path. */
export const Asset = {
  fromModule: (file: string) => ({ downloadAsync: async () => ({ localUri: pathToFileURL(file).href }) }),
};
