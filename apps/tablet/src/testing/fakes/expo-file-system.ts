/** On a real folder, and as strict as the stricter of the library's iOS and Android code. */
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { device } from '../device';

const folder = (name: string) => ({ uri: `${pathToFileURL(path.join(device.home, name)).href}/` });

export const Paths = {
  get document() {
    return folder('Documents');
  },
  get cache() {
    return folder('Caches');
  },
  get availableDiskSpace() {
    return device.storageFull ? 0 : 8e9;
  },
};

export class File {
  private path: string;

  constructor(start: string | { uri: string }, ...names: string[]) {
    this.path = path.join(fileURLToPath(typeof start === 'string' ? start : start.uri), ...names);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  async write(bytes: Uint8Array) {
    fs.writeFileSync(this.path, device.storageFull ? bytes.subarray(0, bytes.length / 2) : bytes);
    if (device.storageFull) throw new Error('No space left on device');
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async move(to: File, { overwrite = false } = {}) {
    if (to.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, to.path);
    this.path = to.path;
  }

  delete() {
    fs.unlinkSync(this.path);
  }
}
