import { PDFString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import type { Face } from './face';

const hex = (unit: number): string => unit.toString(16).padStart(4, '0');

const CMAP_ENTRIES_PER_BLOCK = 100;
const SYMBOLIC = 4;

function toUnicode(characters: string[]): string {
  const entries = characters.map(
    (character, i) => `<${hex(i + 1)}><${character.replace(/[^]/g, (unit) => hex(unit.charCodeAt(0)))}>`,
  );
  const blocks: string[] = [];
  while (entries.length > 0) {
    const block = entries.splice(0, CMAP_ENTRIES_PER_BLOCK);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000><ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** The six capitals that tell one subset of a font from another. */
function subsetTag(characters: string[]): string {
  const sum = characters.reduce((total, character) => (total * 31 + character.charCodeAt(0)) % 26 ** 6, 0);
  return [0, 1, 2, 3, 4, 5].map((place) => String.fromCharCode(65 + (Math.floor(sum / 26 ** place) % 26))).join('');
}

/**
 * The part of a font that one document uses. Each character has a code of its own, even where two share a glyph (as µ
 * and μ do), so that text copied out of the PDF is exactly what was typed.
 */
export class FontSubset {
  private readonly codes = new Map<string, string>();

  constructor(private readonly face: Face) {}

  encode(text: string): string {
    let encoded = '';
    for (const character of text) {
      let code = this.codes.get(character);
      if (!code) this.codes.set(character, (code = hex(this.codes.size + 1)));
      encoded += code;
    }
    return encoded;
  }

  embed(context: PDFContext): PDFRef {
    const { font } = this.face;
    const characters = [...this.codes.keys()];
    const codePoints = characters.map((character) => character.codePointAt(0)!);
    const subset = font.createSubset();
    const glyphs = [0, ...codePoints.map((codePoint) => subset.includeGlyph(font.glyphForCodePoint(codePoint)!))];
    const program = subset.encode();
    const name = `${subsetTag(characters)}+${this.face.name}`;
    const perMille = (units: number): number => Math.round((units * 1000) / font.unitsPerEm);
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: name,
      Flags: SYMBOLIC,
      FontBBox: [font.bbox.minX, font.bbox.minY, font.bbox.maxX, font.bbox.maxY].map(perMille),
      ItalicAngle: 0,
      Ascent: 800,
      Descent: -200,
      CapHeight: perMille(font.capHeight),
      StemV: 80,
      FontFile2: context.register(context.stream(program, { Length1: program.length })),
    });
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
      FontDescriptor: context.register(descriptor),
      CIDToGIDMap: context.register(context.stream(Uint8Array.from(glyphs.flatMap((id) => [id >> 8, id & 0xff])))),
      W: [1, codePoints.map((codePoint) => Math.round(this.face.advance(codePoint) * 1e5) / 100)],
    });
    return context.register(
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: name,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(descendant)],
        ToUnicode: context.register(context.stream(toUnicode(characters))),
      }),
    );
  }
}
