import { itemOf, itemWrite } from '../actions/items';
import { defined, optionalText, requiredText } from '../actions/typed-text';
import type { TestContent } from '../records/content';
import type { Stage } from '../records/kinds';
import type { Instant, Photo, PhotoPreset, Picture } from '../records/types';
import type { Actor, Write } from '../records/writes';
import { unusedPresets } from './presets';

/** What a photo is of. It stays the same through a burst. */
export interface PhotoSubject {
  preset?: PhotoPreset;
  description: string;
  stage?: Stage;
  area?: string;
}

const captionOf = ({ preset, description, area }: PhotoSubject): Pick<Photo, 'description' | 'area' | 'presetId'> => ({
  description: requiredText(description, 'description', 'Say what the photo shows.'),
  area: optionalText(area, 'area'),
  presetId: preset?.id,
});

/** Never refuses for want of a description: by now the moment has passed, and the words can be added later. */
export function addPhoto(
  content: TestContent,
  actor: Actor,
  { picture, takenAt }: { picture: Picture; takenAt: Instant | undefined },
  subject: PhotoSubject,
): Write[] {
  const photo = {
    id: actor.newId(),
    ...picture,
    ...captionOf({
      ...subject,
      description: subject.description.trim() || subject.preset?.description || 'Site photo',
    }),
    stage: subject.stage,
    takenAt: takenAt ?? actor.now().toISOString(),
    undated: takenAt ? undefined : true,
    takenBy: actor.userId,
  };
  return [itemWrite(content.id, 'photo', defined(photo))];
}

export function describePhoto(content: TestContent, id: string, subject: PhotoSubject): Write[] {
  return [itemWrite(content.id, 'photo', defined({ ...itemOf(content, 'photo', id), ...captionOf(subject) }))];
}

/** The same subject in other words: typed after the shot, they were probably meant for it. */
export const rewords = (subject: PhotoSubject, photo: Photo): boolean =>
  subject.preset?.id === photo.presetId &&
  subject.description.trim() !== '' &&
  (subject.description.trim() !== photo.description || (subject.area?.trim() ?? '') !== (photo.area ?? ''));

export const subjectOf = (preset: PhotoPreset | undefined, stage?: Stage): PhotoSubject => ({
  preset,
  description: preset?.description ?? '',
  stage,
});

/** The likeliest next photo: the first that is missing, or failing that the first preset not yet used. */
export function nextSubject(content: TestContent, stage?: Stage): PhotoSubject {
  const unused = unusedPresets(content, stage);
  return subjectOf(unused.find((preset) => preset.expected) ?? unused[0], stage);
}
