/** Takes in a consultancy's artwork and stationery. What could not be drawn later, on site, is refused now. */
import { Refusal, TEMPLATE_LIMITS, type FileRef, type FormTemplate, type Stationery } from '@airtest/domain';
import { fromByteArray, toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Workspace } from '../../data';
import { pickDocument } from '../../platform/documents';
import { loadEngine } from '../certificate';

type Files = Workspace['files'];
type Kind = 'pdf' | 'png' | 'jpg';

const KINDS: Record<Kind, { mimeType: string; name: string; opening: string }> = {
  pdf: { mimeType: 'application/pdf', name: 'PDF', opening: '%PDF-' },
  png: { mimeType: 'image/png', name: 'PNG', opening: '\x89PNG' },
  jpg: { mimeType: 'image/jpeg', name: 'JPEG', opening: '\xff\xd8\xff' },
};

/** In pixels: about 250 to the inch at the size that a logo prints, and 200 across a page. */
const LOGO = { maxWidth: 640, maxHeight: 240 };
const LETTERHEAD = { maxWidth: 1654, maxHeight: 2339 };
/** How far from A4's shape a letterhead may be before it would leave bare bands on the page. */
const SHAPE_TOLERANCE = 0.1;

export const UPLOAD_LIMIT = `${TEMPLATE_LIMITS.uploadBytes / 1e6} MB`;

interface Picked {
  name: string;
  kind: Kind;
  bytes: Uint8Array;
}

async function pick(kinds: Kind[]): Promise<Picked | undefined> {
  const picked = await pickDocument(kinds.map((kind) => KINDS[kind].mimeType));
  if (!picked) return undefined;
  const { name, bytes } = picked;
  if (bytes.length > TEMPLATE_LIMITS.uploadBytes)
    throw new Refusal(`${name} is ${Math.ceil(bytes.length / 1e5) / 10} MB. The most is ${UPLOAD_LIMIT}.`);
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  const kind = kinds.find((each) => start.includes(KINDS[each].opening));
  if (!kind) throw new Refusal(`${name} is not a ${kinds.map((each) => KINDS[each].name).join(' or ')} file.`);
  return { name, kind, bytes };
}

/** Upright, in RGB and no larger than is useful. */
async function redrawn(
  { name, kind, bytes }: Picked,
  most: typeof LOGO,
): Promise<{ bytes: Uint8Array; w: number; h: number }> {
  const context = ImageManipulator.manipulate(`data:${KINDS[kind].mimeType};base64,${fromByteArray(bytes)}`, most);
  const image = await context
    .renderAsync()
    .catch(() => Promise.reject(new Refusal(`${name} is damaged and cannot be read. Save it again.`)))
    .finally(() => context.release());
  const format = kind === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.88, base64: true }).finally(() => image.release());
  return { bytes: toByteArray(saved.base64!), w: saved.width, h: saved.height };
}

export async function uploadLogo(files: Files): Promise<FileRef | undefined> {
  const picked = await pick(['png', 'jpg']);
  return picked && files.add('branding', (await redrawn(picked, LOGO)).bytes, picked.kind);
}

/** The letterhead's first page, and its second if it has one. */
export async function uploadLetterhead(files: Files): Promise<Stationery[] | undefined> {
  const picked = await pick(['pdf', 'png', 'jpg']);
  if (!picked) return undefined;
  const { inspectPaper, paperOfPng } = await loadEngine();
  const picture = picked.kind === 'pdf' ? undefined : await redrawn(picked, LETTERHEAD);
  const pages = picture ? [picture] : (await inspectPaper(picked.bytes)).slice(0, 2);
  if (pages.some(({ w, h }) => Math.abs((h / w) * Math.SQRT1_2 - 1) > SHAPE_TOLERANCE))
    throw new Refusal(`${picked.name} is not the shape of an upright A4 page. Upload the whole page.`);
  const bytes = picture?.bytes ?? picked.bytes;
  const file = await (picked.kind === 'png'
    ? files.add('branding', await paperOfPng(bytes), 'pdf')
    : files.add('branding', bytes, picked.kind));
  return pages.map((_, page) => ({ file, page }));
}

export async function uploadForm(files: Files): Promise<Pick<FormTemplate, 'file' | 'pages' | 'name'> | undefined> {
  const picked = await pick(['pdf']);
  if (!picked) return undefined;
  const pages = await (await loadEngine()).inspectPaper(picked.bytes);
  const name = picked.name.replace(/\.pdf$/i, '').slice(0, TEMPLATE_LIMITS.nameLength);
  return { name, pages, file: await files.add('branding', picked.bytes, 'pdf') };
}
