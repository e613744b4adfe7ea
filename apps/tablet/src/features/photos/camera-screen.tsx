import { counted, missingPhotos, rewords, subjectOf, type PhotoSubject, type TestContent } from '@airtest/domain';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
  type ViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Viewfinder } from '../../platform/camera';
import type { CameraState, Shutter } from '../../platform/camera/types';
import { focusWithin, isByTouch } from '../../platform/focus';
import {
  Button,
  Icon,
  IconButton,
  Inline,
  Layer,
  LeaveSheet,
  makeStyles,
  Notice,
  RADIUS,
  saveFailure,
  Text,
  Toaster,
  Touchable,
  useAction,
  useClosing,
  useColors,
} from '../../ui';
import { NoCamera } from './no-camera';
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
  const [typedSinceShot, setTypedSinceShot] = useState(false);
  const reworded = typedSinceShot && last && rewords(subject, last) ? last : undefined;
  const { asking, close, keep, discard } = useClosing(reworded !== undefined, onClose);
  const wide = width > height;

  const release = useRef<ViewInstance>(null);
  useEffect(() => {
    if (state === 'ready' && !isByTouch()) focusWithin(release);
  }, [state]);

  const shoot = useAction(async () => {
    setFailure(undefined);
    setTypedSinceShot(false);
    try {
      await saver.saveShot(await shutter.current!.takeShot(), subject);
    } catch (error) {
      setFailure(saveFailure(error));
    }
  });

  return (
    <Layer label="Camera" onClose={close}>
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
              <SubjectFields
                content={content}
                subject={subject}
                onChange={(typed) => {
                  setTypedSinceShot(true);
                  onSubject(typed);
                }}
              />
              {reworded && (
                <Button
                  label="Use for the last photo"
                  icon="edit"
                  onPress={() => saver.describe(reworded.id, subject).then(() => setTypedSinceShot(false))}
                />
              )}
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
              <View ref={release}>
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
              </View>
              <Inline grow style={styles.end}>
                <Button label="Done" large onPress={close} />
              </Inline>
            </Inline>
          </View>
        </View>
        {asking && <LeaveSheet onKeep={keep} onDiscard={discard} />}
        <Toaster />
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  viewfinder: { flex: 1, backgroundColor: 'black' },
  torch: { position: 'absolute', top: 12, right: 12 },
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
  },
  end: { justifyContent: 'flex-end' },
}));
