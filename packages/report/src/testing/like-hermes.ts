/** Takes away what Hermes lacks, then renders the job in the JSON file given and writes the PDF beside it. */
import { readFileSync, writeFileSync } from 'node:fs';

const path = process.argv[2]!;
const job = JSON.parse(readFileSync(path, 'utf8'));
const held = new Map(
  Object.entries<string>(job.files).map(([name, data]) => [name, new Uint8Array(Buffer.from(data, 'base64'))]),
);

globalThis.TextDecoder = class extends TextDecoder {
  constructor(label = 'utf-8', options?: TextDecoderOptions) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
};
for (const name of ['Buffer', 'crypto', 'WebAssembly']) Reflect.deleteProperty(globalThis, name);

const { renderCertificate } = await import('../render');
const read = async (name: string) => held.get(name)!;
writeFileSync(`${path}.pdf`, await renderCertificate(job.snapshot, { readFile: read, readFont: read }));
