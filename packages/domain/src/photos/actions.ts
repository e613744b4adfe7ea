import type { TestContent } from '../records/content';
import type { Stage } from '../records/kinds';
import type { Instant, Photo, PhotoPreset, Picture, WithId } from '../records/types';
import { childWrite, Refusal, type Actor, type Write } from '../records/writes';

export const PHOTO_LIMITS = { descriptionLength: 300, areaLength: 80 } as const;

/** What the next photos are of. It stays the same through a burst. */
export interface PhotoSubject {
  preset?: PhotoPreset;
  description: string;
  stage?: Stage;
  area?: string;
}

export type PhotoCaption = Pick<Photo, 'description' | 'area' | 'presetId'>;

function checkedCaption({ description, area, presetId }: PhotoCaption): PhotoCaption {
  const { descriptionLength, areaLength } = PHOTO_LIMITS;
  if (!description.trim()) throw new Refusal('Say what the photo shows.', 'description');
  if (description.length > descriptionLength)
    throw new Refusal(`A description has at most ${descriptionLength} characters.`, 'description');
  if (area && area.length > areaLength) throw new Refusal(`An area has at most ${areaLength} characters.`, 'area');
  return { description: description.trim(), ...(area?.trim() && { area: area.trim() }), ...(presetId && { presetId }) };
}

/** Never refuses for want of a description: by now the moment has passed, and the words can be added later. */
export function addPhoto(
  { id: testId }: Pick<TestContent, 'id'>,
  actor: Actor,
  { picture, takenAt }: { picture: Picture; takenAt: Instant | undefined },
  { preset, description, stage, area }: PhotoSubject,
): Write[] {
  return [
    childWrite(testId, 'photo', actor.newId(), {
      ...picture,
      ...checkedCaption({
        description: (description.trim() || preset?.description || 'Site photo').slice(
          0,
          PHOTO_LIMITS.descriptionLength,
        ),
        area: area?.slice(0, PHOTO_LIMITS.areaLength),
        presetId: preset?.id,
      }),
      takenAt: takenAt ?? actor.now().toISOString(),
      ...(!takenAt && { undated: true }),
      takenBy: actor.userId,
      ...(stage && { stage }),
    }),
  ];
}

export function describePhoto(content: Pick<TestContent, 'id'>, photo: WithId<Photo>, caption: PhotoCaption): Write[] {
  const { id, area, presetId, ...kept } = photo;
  return [childWrite(content.id, 'photo', id, { ...kept, ...checkedCaption(caption) })];
}

export function restorePhoto(content: Pick<TestContent, 'id'>, { id, ...photo }: WithId<Photo>): Write[] {
  return [childWrite(content.id, 'photo', id, photo)];
}

export function deletePhoto(content: Pick<TestContent, 'id'>, photo: WithId<Photo>): Write[] {
  return restorePhoto(content, photo).map((write) => ({ ...write, deleted: true }));
}
