/** Turns a page's items into a content stream. Writing the operators as text is many times faster than as objects. */
import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import { channels } from '../layout/colours';
import { contain, type Item, type Page, type PictureItem, type Shape, type TextItem } from '../layout/items';
import type { Faces } from './face';
import { FontSubset } from './font-subset';
import type { Pictures } from './pictures';

const pt = (value: number): number => Math.round(value * 100) / 100;
const fine = (values: number[]): string => values.map((value) => value.toFixed(8).replace(/\.?0+$/, '')).join(' ');

const OPERATORS: Record<string, string> = { M: 'm', L: 'l', C: 'c', Z: 'h' };

/** Path data is absolute M, L, C and Z, which PDF writes with the operator last. */
const pathOperators = (d: string): string =>
  d.replace(/([MLCZ])([^MLCZ]*)/g, (_, command: string, numbers: string) => `${numbers} ${OPERATORS[command]} `);

export class Painter {
  private readonly fonts: Record<keyof Faces, FontSubset>;
  private readonly colours = new Map<string, string>();
  private readonly opacities: Record<string, { ca: number; CA: number }> = {};
  private drawn: Record<string, PDFRef> = {};
  private readonly fontsRef: PDFRef;

  constructor(
    private readonly context: PDFContext,
    faces: Faces,
    private readonly pictures: Pictures,
  ) {
    this.fonts = { regular: new FontSubset(faces.regular), bold: new FontSubset(faces.bold) };
    this.fontsRef = context.nextRef();
  }

  paint({ h, items }: Page): { contents: PDFRef; resources: PDFRef } {
    const { context } = this;
    this.drawn = {};
    // Items measure downwards from the top left.
    const stream = `1 0 0 -1 0 ${pt(h)} cm\n${this.all(items)}`;
    return {
      // Compressing would save about 10 kB a page, and take longer than all the rest of the work.
      contents: context.register(context.stream(new TextEncoder().encode(stream))),
      resources: context.register(context.obj({ Font: this.fontsRef, XObject: this.drawn, ExtGState: this.opacities })),
    };
  }

  /** Call after the last page, when it is known which characters are used. */
  embedFonts(): void {
    const { context, fonts } = this;
    context.assign(this.fontsRef, context.obj({ R: fonts.regular.embed(context), B: fonts.bold.embed(context) }));
  }

  private all(items: Item[]): string {
    return items.map((item) => this.one(item)).join('\n');
  }

  private one(item: Item): string {
    switch (item.kind) {
      case 'text':
        return this.text(item);
      case 'rect':
        return this.shape(`${pt(item.x)} ${pt(item.y)} ${pt(item.w)} ${pt(item.h)} re`, item);
      case 'path':
        return `q 1 J 1 j [${item.dash?.join(' ') ?? ''}] 0 d ${this.shape(pathOperators(item.d), item)} Q`;
      case 'picture':
        return this.picture(item);
      case 'group': {
        const { x, y, matrix, opacity } = item;
        const transform = `${matrix ? fine(matrix) : '1 0 0 1'} ${pt(x)} ${pt(y)} cm`;
        return `q ${transform} ${opacity ? this.opacity(opacity) : ''}\n${this.all(item.items)} Q`;
      }
      case 'link':
        return '';
    }
  }

  private colour(hex: string): string {
    let rgb = this.colours.get(hex);
    if (!rgb)
      this.colours.set(
        hex,
        (rgb = channels(hex)
          .map((value) => (value / 255).toFixed(3))
          .join(' ')),
      );
    return rgb;
  }

  private opacity(value: number): string {
    const name = `O${Math.round(value * 100)}`;
    this.opacities[name] = { ca: value, CA: value };
    return `/${name} gs`;
  }

  private text({ text, x, y, style: { size, bold, colour } }: TextItem): string {
    const codes = (bold ? this.fonts.bold : this.fonts.regular).encode(text);
    return `BT/${bold ? 'B' : 'R'} ${pt(size)} Tf ${this.colour(colour)} rg 1 0 0 -1 ${pt(x)} ${pt(y)} Tm<${codes}>Tj ET`;
  }

  private shape(path: string, { fill, stroke, width = 0.5 }: Shape): string {
    const filling = fill ? `${this.colour(fill)} rg ` : '';
    const stroking = stroke ? `${this.colour(stroke)} RG ${pt(width)} w ` : '';
    return `${filling}${stroking}${path} ${fill ? (stroke ? 'B' : 'f') : stroke ? 'S' : 'n'}`;
  }

  private picture(item: PictureItem): string {
    const picture = this.pictures.get(item);
    const name = `X${picture.ref.objectNumber}`;
    this.drawn[name] = picture.ref;
    const { x, y, w, h } = contain(picture, item, item.align);
    return `q ${pt(w)} 0 0 ${pt(-h)} ${pt(x)} ${pt(y + h)} cm ${fine(picture.matrix)} cm /${name} Do Q`;
  }
}
