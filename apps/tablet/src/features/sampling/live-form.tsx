import type { Preview, TestContent } from '@airtest/domain';
import { lazy, Suspense, useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { LeaveSheet, Loading, Screen, Toaster } from '../../ui';
import { LiveFigures, LiveWorking } from './live-figures';

/** The sheet brings a megabyte of gesture and animation code, which no other step of the hub should wait for. */
export const loadLiveSheet = (): Promise<typeof import('./live-sheet')> => import('./live-sheet');
const LiveSheet = lazy(loadLiveSheet);

interface LiveFormProps {
  title: string;
  content: TestContent;
  preview: Preview;
  dirty: boolean;
  actions?: ReactNode;
  footer: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The whole screen, for one pump or slide, with its volume and concentration live at the foot. */
export function LiveForm({
  title,
  content,
  preview,
  dirty,
  onClose,
  children,
  ...screen
}: LiveFormProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const close = (): void => (dirty ? setAsking(true) : onClose());
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={close}
    >
      <Screen title={title} back={close} scroll={false} {...screen}>
        <Suspense fallback={<Loading />}>
          <LiveSheet figures={<LiveFigures preview={preview} />} working={<LiveWorking {...{ content, preview }} />}>
            {children}
          </LiveSheet>
        </Suspense>
      </Screen>
      {asking && <LeaveSheet onKeep={() => setAsking(false)} onDiscard={onClose} />}
      <Toaster />
    </Modal>
  );
}
