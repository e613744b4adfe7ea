import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';
import { tsImport } from 'tsx/esm/api';

/** The server and SQLite are Node's, so they are loaded here, outside the sandbox in which the app runs. */
export default class extends NativeEnvironment {
  async setup() {
    await super.setup();
    const { startTestServer, PASSWORD } = await tsImport('@airtest/server/testing', import.meta.url);
    this.server = await startTestServer();
    this.folder = mkdtempSync(path.join(tmpdir(), 'airtest-device-'));
    this.global.outside = { server: this.server, password: PASSWORD, folder: this.folder, Database };
  }

  async teardown() {
    await this.server?.close();
    if (this.folder) rmSync(this.folder, { recursive: true, force: true });
    await super.teardown();
  }
}
