import type { Snapshot } from '../issue/snapshot-types';
import type { TestContent } from './content';
import { templateFiles } from './template';
import type { FileRef, RecordData, RecordType } from './types';
import type { StoredRecord } from './writes';

const present = (files: (FileRef | undefined)[]): FileRef[] => [...new Set(files.filter((file) => file !== undefined))];

export function contentFiles({ photos, diagram }: TestContent): FileRef[] {
  return present([...photos.map((photo) => photo.file), diagram.background?.file, diagram.png]);
}

export function snapshotFiles({ content, consultancy, template }: Snapshot): FileRef[] {
  return present([...contentFiles(content), consultancy.logo, ...templateFiles(template)]);
}

const FILES: { [T in RecordType]?: (data: RecordData[T]) => (FileRef | undefined)[] } = {
  consultancy: ({ logo }) => [logo],
  template: templateFiles,
  photo: ({ file }) => [file],
  diagram: ({ background, png }) => [background?.file, png],
  sitePlan: ({ diagram }) => [diagram.background?.file],
  conflict: ({ lost }) => filesOf(lost),
  report: ({ pdf, snapshot }) => [pdf, ...snapshotFiles(snapshot)],
};

/** Every file that a record names. */
export function filesOf({ type, data }: StoredRecord): FileRef[] {
  const list = FILES[type as RecordType] as ((data: object) => (FileRef | undefined)[]) | undefined;
  return list ? present(list(data)) : [];
}
