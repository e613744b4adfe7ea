import type { Picture } from '@airtest/domain';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '../../data';
import { cameraPermissionHelp, pickShots, Viewfinder } from '../../platform/camera';
import type { CameraState, Shot, Shutter } from '../../platform/camera/types';
import { Button, Columns, Notice, RADIUS, Sheet, Text } from '../../ui';
import { PLAN_BUDGET } from '../photos/shrink';
import { storeShot } from '../photos/store-shot';

interface TraceSheetProps {
  testId: string;
  tracing: boolean;
  onTrace(picture: Picture | undefined): void;
  onClose(): void;
}

export function TraceSheet({ testId, tracing, onTrace, onClose }: TraceSheetProps): ReactElement {
  const { files } = useWorkspace();
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<CameraState>();
  const live = camera === 'starting' || camera === 'ready';

  async function trace(shot: Shot | undefined): Promise<void> {
    if (shot) onTrace(await storeShot(files, testId, shot, PLAN_BUDGET));
  }

  return (
    <Sheet
      title="Trace a plan"
      onClose={onClose}
      footer={
        <Columns gap={8}>
          <Button
            label="Choose from library"
            icon="photo"
            large
            onPress={async () => trace((await pickShots({ multiple: false }))[0])}
          />
          {live ? (
            <Button
              label="Take photo"
              icon="camera"
              variant="primary"
              disabled={camera !== 'ready'}
              onPress={async () => trace(await shutter.current!.takeShot())}
            />
          ) : (
            <Button label="Use the camera" icon="camera" variant="primary" onPress={() => setCamera('starting')} />
          )}
        </Columns>
      }
    >
      <Text color="muted">A photo of the contractor’s plan goes faintly beneath your drawing, and prints with it.</Text>
      {live && (
        <View style={styles.viewfinder}>
          <Viewfinder ref={shutter} torch={false} onState={setCamera} />
        </View>
      )}
      {camera === 'denied' && (
        <Notice tone="warn" title="The camera is not allowed" message={cameraPermissionHelp.guidance} />
      )}
      {camera === 'unavailable' && (
        <Notice tone="warn" title="The camera could not start" message="Choose a photo from the library instead." />
      )}
      {tracing && !live && (
        <Button
          label="Remove the traced photo"
          icon="delete"
          variant="destructive"
          onPress={() => onTrace(undefined)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: 'black' },
});
