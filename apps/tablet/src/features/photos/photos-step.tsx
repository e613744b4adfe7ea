import { counted, missingPhotos, nextSubject, subjectOf, type PhotoSubject } from '@airtest/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { Button, Columns, Empty, Group, Notice, Row, Text } from '../../ui';
import { useHub, type StepProps } from '../hub/hub-context';
import { NextStep, StepScreen } from '../hub/step-screen';
import { CameraScreen } from './camera-screen';
import { LibrarySheet } from './library-sheet';
import { PhotoGrid } from './photo-grid';
import { PhotoSheet } from './photo-sheet';
import { STORAGE_FULL } from './store-shot';
import { usePhotoSaver } from './use-photo-saver';

export function PhotosStep({ content, stage, readOnly, save }: StepProps): ReactElement {
  const { wanted } = useHub();
  const saver = usePhotoSaver(content, save);
  const [adding, setAdding] = useState<{ from: 'camera' | 'library'; subject: PhotoSubject }>();
  const [shownId, setShownId] = useState(wanted?.id);
  const photos = useMemo(
    () => content.photos.filter((photo) => !stage || (photo.stage ?? 1) === stage),
    [content.photos, stage],
  );
  const shown = photos.find(({ id }) => id === shownId);
  const missing = readOnly ? [] : missingPhotos(content, stage);
  const toTake = missing.length > 0 || photos.length === 0;
  const blocked = saver.storageFull;

  const add = (from: 'camera' | 'library', subject = nextSubject(content, stage)): void =>
    setAdding({ from, subject: { ...subject, area: photos.at(-1)?.area } });
  const source = adding && {
    content,
    saver,
    subject: adding.subject,
    onSubject: (subject: PhotoSubject) => setAdding({ ...adding, subject }),
    onClose: () => setAdding(undefined),
  };

  const header = (
    <>
      {!readOnly && blocked && (
        <Notice tone="fail" {...STORAGE_FULL}>
          <Button label="Check again" variant="plain" onPress={saver.checkStorage} />
        </Notice>
      )}
      {!readOnly && (
        <Columns min={200} gap={12}>
          <Button
            label="Take photos"
            icon="camera"
            variant={toTake ? 'primary' : 'secondary'}
            large
            disabled={blocked}
            onPress={() => add('camera')}
          />
          <Button label="Add from library" icon="photo" large disabled={blocked} onPress={() => add('library')} />
        </Columns>
      )}
      {missing.length > 0 && (
        <Group title={`${counted(missing.length, 'photo')} still needed`}>
          {missing.map((preset) => (
            <Row
              key={preset.id}
              title={preset.description}
              name={`Take the photo: ${preset.description}`}
              icon="camera"
              disabled={blocked}
              onPress={() => add('camera', subjectOf(preset, stage))}
            />
          ))}
        </Group>
      )}
      {photos.length > 0 && (
        <Text variant="label" color="muted" heading={2} style={{ paddingLeft: 16 }}>
          {`${counted(photos.length, 'photo')} taken`}
        </Text>
      )}
    </>
  );
  const empty = (
    <Empty icon="camera" title="No photos" message={readOnly ? undefined : 'Each photo is saved as you take it.'} />
  );

  return (
    <StepScreen
      width="wide"
      scroll={false}
      footer={readOnly ? null : <NextStep variant={toTake ? 'secondary' : 'primary'} />}
    >
      <PhotoGrid
        photos={photos}
        header={header}
        empty={missing.length === 0 ? empty : undefined}
        onOpen={({ id }) => setShownId(id)}
      />
      {source && adding.from === 'camera' && (
        <CameraScreen {...source} onLibrary={() => setAdding({ ...adding, from: 'library' })} />
      )}
      {source && adding.from === 'library' && <LibrarySheet {...source} />}
      {shown && (
        <PhotoSheet
          content={content}
          photos={photos}
          photo={shown}
          readOnly={readOnly}
          save={save}
          onShow={setShownId}
        />
      )}
    </StepScreen>
  );
}
