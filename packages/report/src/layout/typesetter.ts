import type { Faces } from '../pdf/face';
import { indent, type Align, type Stack, type TextItem, type TextStyle } from './items';

const PLAIN = /^[ -~]*$/;
const LINE_BREAK = /\r\n|[\n\r\u0085\u2028\u2029]/;
/** Control characters, zero-width marks, soft hyphens and variation selectors. */
const INVISIBLE = /[\p{Cc}\p{Cf}\ufe00-\ufe0f]/gu;
/** A space, except the one between a figure and its unit. */
const BETWEEN_WORDS = / (?!(?:f\/ml|l\/min|µm|mm|hPa|°C|m²|m³|l|GMT|BST)(?![a-z]))/;
const STAND_IN = '?';
/** From the middle of a line to its baseline, in ems. */
const BASELINE = 0.34;
const LEADING = 1.32;

export interface Paragraph extends TextStyle {
  align?: Align;
  leading?: number;
}

/** Measures and breaks text in one typeface. Every string on a page passes through it. */
export class Typesetter {
  /** The characters met so far that the typeface lacks. */
  readonly missing = new Set<string>();

  constructor(readonly faces: Faces) {}

  /** One line as it will print: accents composed, and nothing that the typeface cannot draw. */
  printable(text: string): string {
    if (PLAIN.test(text)) return text;
    const visible = text
      .normalize('NFC')
      .replace(/[^\S\u00a0\ufeff]/g, ' ')
      .replace(INVISIBLE, '');
    return visible.replace(/[^ -~]/gu, (character) => {
      const codePoint = character.codePointAt(0)!;
      if (this.faces.regular.has(codePoint) && this.faces.bold.has(codePoint)) return character;
      this.missing.add(character);
      return STAND_IN;
    });
  }

  width(text: string, style: TextStyle): number {
    return this.measure(this.printable(text), style);
  }

  /** The width of the widest word: the least that the text needs if no word is to be split. */
  widestWord(text: string, style: TextStyle): number {
    return Math.max(
      ...this.printable(text)
        .split(BETWEEN_WORDS)
        .map((word) => this.measure(word, style)),
    );
  }

  /** Lines no wider than `width`. A word that is wider on its own is split. */
  wrap(text: string, style: TextStyle, width: number): string[] {
    const space = this.measure(' ', style);
    const lines: string[] = [];
    for (const paragraph of text.trim().split(LINE_BREAK)) {
      let line = '';
      let used = 0;
      for (const word of this.printable(paragraph).split(BETWEEN_WORDS)) {
        if (word === '') continue;
        const needs = this.measure(word, style);
        if (line && used + space + needs <= width + 0.01) {
          line += ` ${word}`;
          used += space + needs;
          continue;
        }
        if (line) lines.push(line);
        const parts = needs > width + 0.01 ? this.split(word, style, width) : [word];
        line = parts.pop()!;
        used = parts.length > 0 ? this.measure(line, style) : needs;
        lines.push(...parts);
      }
      if (line || lines.at(-1) !== '') lines.push(line);
    }
    return lines;
  }

  /** One line within `width` from `x`, with its middle at `y`. */
  line(text: string, style: Paragraph, x: number, y: number, width = 0): TextItem {
    const shown = this.printable(text);
    const offset = style.align ? indent(width - this.measure(shown, style), style.align) : 0;
    return { kind: 'text', text: shown, x: x + offset, y: y + style.size * BASELINE, style };
  }

  paragraph(text: string | undefined, style: Paragraph, width: number, x = 0): Stack {
    const leading = style.leading ?? style.size * LEADING;
    const lines = text ? this.wrap(text, style, width) : [];
    return {
      h: lines.length * leading,
      items: lines.map((line, i) => this.line(line, style, x, (i + 0.5) * leading, width)),
    };
  }

  /** For text that is repeated in full elsewhere, as in a running head. */
  shortened(text: string, style: TextStyle, width: number): string {
    const whole = this.printable(text);
    if (this.measure(whole, style) <= width) return whole;
    return `${this.split(whole, style, width - this.measure('…', style))[0]}…`;
  }

  private measure(printable: string, { size, bold }: TextStyle): number {
    const face = bold ? this.faces.bold : this.faces.regular;
    let ems = 0;
    for (const character of printable) ems += face.advance(character.codePointAt(0)!);
    return ems * size;
  }

  private split(word: string, style: TextStyle, width: number): string[] {
    const parts = [''];
    let used = 0;
    for (const character of word) {
      const needs = this.measure(character, style);
      if (used > 0 && used + needs > width) {
        parts.push('');
        used = 0;
      }
      parts[parts.length - 1] += character;
      used += needs;
    }
    return parts;
  }
}
