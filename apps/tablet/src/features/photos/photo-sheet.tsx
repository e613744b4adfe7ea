import {
  describePhoto,
  itemRemoval,
  photoTime,
  restored,
  type Photo,
  type PhotoSubject,
  type TestContent,
  type WithId,
  type Write,
} from '@airtest/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, Columns, Detail, IconButton, Inline, RADIUS, Sheet, showToast, useForm } from '../../ui';
import { PhotoImage } from './photo-image';
import { SubjectFields } from './subject-fields';

interface PhotoSheetProps {
  content: TestContent;
  /** The photos that Previous and Next go through. */
  photos: readonly WithId<Photo>[];
  photo: WithId<Photo>;
  readOnly?: boolean;
  save(writes: Write[]): Promise<void>;
  onShow(id: string | undefined): void;
}

export function PhotoSheet({ content, photos, photo, readOnly, save, onShow }: PhotoSheetProps): ReactElement {
  const { height } = useWindowDimensions();
  const subjectIn = ({ presetId, description, stage, area }: Photo): PhotoSubject => ({
    preset: content.questionSet.photoPresets.find(({ id }) => id === presetId),
    description,
    stage,
    area,
  });
  const form = useForm(subjectIn(photo), (subject) => save(describePhoto(content, photo.id, subject)));
  const index = photos.indexOf(photo);

  async function saveAndShow(next: WithId<Photo> | undefined): Promise<void> {
    if (form.dirty && !(await form.submit())) return;
    if (next) form.reset(subjectIn(next));
    onShow(next?.id);
  }

  async function remove(): Promise<void> {
    const removal = [itemRemoval(content, 'photo', photo.id)];
    await save(removal);
    onShow(undefined);
    showToast('Photo deleted.', { undo: () => save(restored(removal)) });
  }

  const [previous, next] = [photos[index - 1], photos[index + 1]];
  return (
    <Sheet
      title={`Photo ${index + 1} of ${photos.length}`}
      subtitle={photoTime(photo)}
      width="wide"
      dirty={form.dirty}
      onClose={() => onShow(undefined)}
      footer={
        <Inline>
          <IconButton
            icon="back"
            label="Previous photo"
            variant="secondary"
            disabled={!previous}
            onPress={() => saveAndShow(previous)}
          />
          <IconButton
            icon="forward"
            label="Next photo"
            variant="secondary"
            disabled={!next}
            onPress={() => saveAndShow(next)}
          />
          <Inline grow />
          {!readOnly && <IconButton icon="delete" label="Delete photo" variant="destructive" onPress={remove} />}
          <Button label={form.dirty ? 'Save' : 'Done'} variant="primary" onPress={() => saveAndShow(undefined)} />
        </Inline>
      }
    >
      <PhotoImage
        photo={photo}
        fit="contain"
        style={{ width: '100%', aspectRatio: 4 / 3, maxHeight: height * 0.44, borderRadius: RADIUS.control }}
      />
      {readOnly ? (
        <Columns>
          <Detail label="Description">{photo.description}</Detail>
          {photo.area && <Detail label="Area">{photo.area}</Detail>}
        </Columns>
      ) : (
        <SubjectFields
          content={content}
          subject={form.values}
          onChange={form.set}
          error={form.field('description').error}
        />
      )}
    </Sheet>
  );
}
