import type { Typeface } from '@airtest/domain';
import type { Font } from '@cantoo/fontkit';
import { FONT_FILES, type FontFile, type ReadFont } from '../fonts';
import { parseFont } from './fontkit';

/** One font, with the widths that have been looked up. Text is set a character at a time: shaping is what is slow. */
export class Face {
  readonly name: string;
  private readonly advances = new Map<number, number>();

  constructor(
    file: FontFile,
    readonly font: Font,
  ) {
    this.name = file.slice(file.lastIndexOf('/') + 1).replace(/_\d+/, '-');
  }

  has(codePoint: number): boolean {
    return this.font.hasGlyphForCodePoint(codePoint);
  }

  /** In ems. */
  advance(codePoint: number): number {
    let ems = this.advances.get(codePoint);
    if (ems === undefined) {
      ems = this.font.glyphForCodePoint(codePoint)!.advanceWidth / this.font.unitsPerEm;
      this.advances.set(codePoint, ems);
    }
    return ems;
  }
}

export interface Faces {
  regular: Face;
  bold: Face;
}

const opened = new Map<Typeface, Faces>();

export async function openFaces(typeface: Typeface, readFont: ReadFont): Promise<Faces> {
  const held = opened.get(typeface);
  if (held) return held;
  const open = async (file: FontFile): Promise<Face> => new Face(file, await parseFont(await readFont(file)));
  const [regular, bold] = await Promise.all([open(FONT_FILES[typeface][0]), open(FONT_FILES[typeface][1])]);
  opened.set(typeface, { regular, bold });
  return { regular, bold };
}
