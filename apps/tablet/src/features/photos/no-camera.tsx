import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { cameraPermissionHelp } from '../../platform/camera';
import { Button, Empty, Inline, makeStyles } from '../../ui';

export function NoCamera({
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
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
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
  page: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1 },
}));
