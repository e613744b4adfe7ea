import { counted, missingPhotos, subjectOf, type PhotoSubject, type TestContent } from '@airtest/domain';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cameraPermissionHelp, Viewfinder } from '../../platform/camera';
import type { CameraState, Shutter } from '../../platform/camera/types';
import {
  Button,
  Empty,
  Icon,
  IconButton,
  Inline,
  Layer,
  makeStyles,
  Notice,
  RADIUS,
  saveFailure,
  Text,
  Toaster,
  Touchable,
  useAction,
  useColors,
} from '../../ui';
import { PhotoImage } from './photo-image';
import { STORAGE_FULL } from './store-shot';
import { SubjectFields } from './subject-fields';
import type { PhotoSaver } from './use-photo-saver';

interface CameraScreenProps {
  content: TestContent;
  subject: PhotoSubject;
  saver: PhotoSaver;
  onSubject(subject: PhotoSubject): void;
  onLibrary(): void;
  onClose(): void;
}

/** Stays open from shot to shot, each of which is stored before the next can be taken. */
export function CameraScreen({
  content,
  subject,
  saver,
  onSubject,
  onLibrary,
  onClose,
}: CameraScreenProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const shutter = useRef<Shutter>(null);
  const [state, setState] = useState<CameraState>('starting');
  const [torch, setTorch] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [earlier] = useState(() => new Set(content.photos.map(({ id }) => id)));
  const taken = content.photos.filter(({ id }) => !earlier.has(id));
  const last = taken.at(-1);
  const next = missingPhotos(content, subject.stage).find(({ id }) => id !== subject.preset?.id);
  const wide = width > height;

  const shoot = useAction(async () => {
    setFailure(undefined);
    try {
      await saver.saveShot(await shutter.current!.takeShot(), subject);
    } catch (error) {
      setFailure(saveFailure(error));
    }
  });

  return (
    <Layer label="Camera" onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View
          style={[
            styles.fill,
            wide && styles.row,
            { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
          ]}
        >
          {state === 'denied' || state === 'unavailable' ? (
            <NoCamera denied={state === 'denied'} onRetry={() => setState('starting')} onLibrary={onLibrary} />
          ) : (
            <View style={styles.viewfinder}>
              <Viewfinder ref={shutter} torch={torch} onState={setState} />
              <IconButton
                icon={Flashlight}
                label="Torch"
                variant="secondary"
                selected={torch}
                style={styles.torch}
                onPress={() => setTorch(!torch)}
              />
            </View>
          )}

          <View style={wide ? styles.side : styles.foot}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
              {saver.storageFull ? (
                <Notice tone="fail" {...STORAGE_FULL} />
              ) : (
                failure && <Notice tone="fail" message={failure} />
              )}
              {subject.stage && <Text variant="headline" heading={2}>{`Stage ${subject.stage} photos`}</Text>}
              <SubjectFields content={content} subject={subject} onChange={onSubject} />
              {next && (
                <Button
                  label={`Next: ${next.description}`}
                  icon="next"
                  onPress={() => onSubject({ ...subject, ...subjectOf(next, subject.stage) })}
                />
              )}
            </ScrollView>
            <Inline style={styles.controls}>
              <Inline grow>
                {last && <PhotoImage photo={last} fit="cover" style={styles.last} />}
                <Text variant="caption" color="muted" role="status" aria-live="polite" style={styles.fill}>
                  {last && `${counted(taken.length, 'photo')} saved`}
                </Text>
              </Inline>
              <Touchable
                aria-label="Take photo"
                aria-busy={shoot.busy}
                feedback="dim"
                disabled={state !== 'ready' || saver.storageFull}
                style={styles.shutter}
                onPress={shoot.run}
              >
                {shoot.busy ? (
                  <ActivityIndicator aria-hidden color={colors.onAccent} />
                ) : (
                  <Icon name="camera" color="onAccent" size={32} />
                )}
              </Touchable>
              <Inline grow style={styles.end}>
                <Button label="Done" large onPress={onClose} />
              </Inline>
            </Inline>
          </View>
        </View>
        <Toaster />
      </KeyboardAvoidingView>
    </Layer>
  );
}

function NoCamera({
  denied,
  onRetry,
  onLibrary,
}: {
  denied: boolean;
  onRetry(): void;
  onLibrary(): void;
}): ReactElement {
  const styles = useStyles();
  const { guidance, openSettings } = cameraPermissionHelp;
  return (
    <ScrollView style={styles.noCamera} contentContainerStyle={styles.noCameraContent}>
      <Empty
        icon="camera"
        title={denied ? 'The camera is not allowed' : 'The camera could not start'}
        message={`${denied ? guidance : 'Close any other app that is using it.'} You can also add photos from the library.`}
      >
        <Button label="Add from library" icon="photo" variant="primary" onPress={onLibrary} />
        <Inline>
          {denied && openSettings && <Button label="Open settings" variant="plain" onPress={openSettings} />}
          <Button label="Try again" variant="plain" onPress={onRetry} />
        </Inline>
      </Empty>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  viewfinder: { flex: 1, backgroundColor: 'black' },
  torch: { position: 'absolute', top: 12, right: 12 },
  noCamera: { flex: 1, backgroundColor: colors.ground },
  noCameraContent: { flexGrow: 1 },
  side: { width: 360 },
  foot: { maxHeight: '55%' },
  fields: { gap: 12, padding: 16 },
  controls: { paddingHorizontal: 16, paddingVertical: 12, borderTopWidth: 1, borderTopColor: colors.line },
  last: { width: 52, height: 52, borderRadius: RADIUS.control },
  shutter: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
    outlineOffset: 2,
  },
  end: { justifyContent: 'flex-end' },
}));
