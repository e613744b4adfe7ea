import { buildSync } from 'esbuild';
import { runInNewContext } from 'node:vm';
import { expect, test } from 'vitest';

class Utf8OnlyDecoder extends TextDecoder {
  constructor(label = 'utf-8', options = undefined) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

test('sheets are read and written with only what a phone has: no Buffer, no WebAssembly, a UTF-8 decoder', async () => {
  const contents = `
    import { equipmentSheet, readEquipment, writeCsv, writeWorkbook } from '.';
    const text = '\\uFEFFref\\tkind\\tvalue\\tcalibratedUntil\\nŁ-007\\tgraticule\\t100 µm\\t03/04/2027';
    const utf16 = new Uint8Array(Uint16Array.from(text, (letter) => letter.charCodeAt(0)).buffer);
    const read = async (bytes) => (await readEquipment(bytes, '2027-01-06')).rows.map(({ value }) => value);
    globalThis.result = read(utf16)
      .then((items) => read(writeCsv(equipmentSheet(items))))
      .then((items) => writeWorkbook([equipmentSheet(items)]))
      .then(read);`;
  const stdin = { contents, resolveDir: import.meta.dirname };
  // Not esbuild's browser platform, whose files assume a full decoder and are not the ones that Metro gives a phone.
  const resolution = { platform: 'neutral', mainFields: ['module', 'main'], external: ['stream'] };
  const [bundle] = buildSync({ stdin, bundle: true, write: false, format: 'iife', ...resolution }).outputFiles;
  const phone = { TextDecoder: Utf8OnlyDecoder, TextEncoder, Uint8Array, ArrayBuffer, WebAssembly: undefined };
  runInNewContext(bundle.text, phone);
  expect(await phone.result).toEqual([
    { kind: 'graticule', ref: 'Ł-007', value: '100', calibratedUntil: '2027-04-03' },
  ]);
});
