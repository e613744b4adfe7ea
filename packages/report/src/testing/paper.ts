import { degrees, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

const [WIDTH, HEIGHT] = [595.28, 841.89];
const TEAL = rgb(0.04, 0.42, 0.4);

/** Where the sample form's boxes are, in points from its top left. */
export const FORM_BOXES = {
  client: { x: 130, y: 130, w: 425, h: 24 },
  site: { x: 130, y: 154, w: 425, h: 24 },
  number: { x: 130, y: 178, w: 425, h: 24 },
  pass: { x: 130, y: 220, w: 16, h: 16 },
  fail: { x: 230, y: 220, w: 16, h: 16 },
  sample: { x: 40, y: 290, w: 70, h: 22 },
  location: { x: 110, y: 290, w: 245, h: 22 },
  volume: { x: 355, y: 290, w: 100, h: 22 },
  reported: { x: 455, y: 290, w: 100, h: 22 },
  plan: { x: 40, y: 400, w: 515, h: 290 },
  signature: { x: 130, y: 710, w: 220, h: 60 },
};
export const FORM_ROWS = { count: 3, pitchPt: 22 };

/** A blank paper form, as a consultancy's word processor would save it: its font is not embedded. */
export async function blankForm(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.HelveticaBold);
  const page = document.addPage([WIDTH, HEIGHT]);
  const write = (text: string, x: number, y: number, size = 9) =>
    page.drawText(text, { x, y: HEIGHT - y, size, font, color: TEAL });
  const outline = ({ x, y, w, h }: typeof FORM_BOXES.client) =>
    page.drawRectangle({ x, y: HEIGHT - y - h, width: w, height: h, borderColor: TEAL, borderWidth: 0.7 });
  write('SAMPLE PAPER FORM AT-7', 40, 70, 20);
  write('Record of airborne fibre monitoring', 40, 92, 12);
  const { client, site, number, pass, fail, plan, signature, ...row } = FORM_BOXES;
  for (const [label, box] of Object.entries({
    Customer: client,
    Premises: site,
    'Report ref': number,
    Signed: signature,
  })) {
    write(label, 40, box.y + 15);
    outline(box);
  }
  write('Finding', 40, 232);
  for (const [label, box] of Object.entries({ Satisfactory: pass, Unsatisfactory: fail })) {
    write(label, box.x + 22, 232);
    outline(box);
  }
  for (const [i, box] of Object.values(row).entries()) {
    write(['Filter', 'Position', 'Litres', 'Fibres per ml'][i]!, box.x + 3, box.y - 6);
    for (let line = 0; line < FORM_ROWS.count; line++) outline({ ...box, y: box.y + line * FORM_ROWS.pitchPt });
  }
  write('Sketch', 43, plan.y - 6);
  outline(plan);
  return document.save();
}

/** A letterhead with a first and a following page. `turned` stores it on its side, as a scanner may. */
export async function letterhead({ turned = 0, password = '' } = {}): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.TimesRomanBold);
  for (const [text, band] of [
    ['SAMPLE LETTERHEAD', 90],
    ['SAMPLE FOLLOWING SHEET', 40],
  ] as const) {
    const page = document.addPage(turned % 180 ? [HEIGHT, WIDTH] : [WIDTH, HEIGHT]);
    page.setRotation(degrees(turned));
    // From the upright page's bottom left to the stored page's.
    const at = (x: number, y: number) =>
      ({ 0: { x, y }, 90: { x: HEIGHT - y, y: x }, 180: { x: WIDTH - x, y: HEIGHT - y }, 270: { x: y, y: WIDTH - x } })[
        turned
      ]!;
    const rotate = degrees(turned);
    page.drawRectangle({ ...at(0, HEIGHT - band), width: WIDTH, height: band, color: TEAL, rotate });
    page.drawText(text, { ...at(50, HEIGHT - band * 0.65), size: band / 3.4, font, color: rgb(1, 1, 1), rotate });
  }
  if (password) document.encrypt({ ownerPassword: password, userPassword: password });
  return document.save();
}
