import { counted, type PhotoSubject, type TestContent } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { pickShots } from '../../platform/camera';
import { Button, Notice, Progress, saveFailure, Sheet, showToast } from '../../ui';
import { SubjectFields } from './subject-fields';
import type { PhotoSaver } from './use-photo-saver';

interface LibrarySheetProps {
  content: TestContent;
  subject: PhotoSubject;
  saver: PhotoSaver;
  onSubject(subject: PhotoSubject): void;
  onClose(): void;
}

export function LibrarySheet({ content, subject, saver, onSubject, onClose }: LibrarySheetProps): ReactElement {
  const [progress, setProgress] = useState<{ done: number; of: number }>();
  const [failures, setFailures] = useState<string[]>([]);

  async function choose(): Promise<void> {
    const shots = await pickShots({ multiple: true });
    if (shots.length === 0) return;
    const failed: string[] = [];
    for (const [done, shot] of shots.entries()) {
      setProgress({ done, of: shots.length });
      // One bad file holds up none of the others.
      await saver.saveShot(shot, subject).catch((error: unknown) => failed.push(saveFailure(error)));
    }
    setProgress(undefined);
    setFailures(failed);
    if (failed.length === 0) onClose();
    if (failed.length < shots.length) showToast(`${counted(shots.length - failed.length, 'photo')} saved.`);
  }

  return (
    <Sheet
      title="Add from library"
      onClose={onClose}
      footer={<Button label="Choose photos" icon="photo" variant="primary" onPress={choose} />}
    >
      <SubjectFields content={content} subject={subject} onChange={onSubject} />
      {progress && (
        <Progress label={`Saving ${progress.done + 1} of ${progress.of}`} value={progress.done / progress.of} />
      )}
      {failures.length > 0 && (
        <Notice
          tone="fail"
          title={`${counted(failures.length, 'photo')} not added`}
          message={[...new Set(failures)].join('\n')}
        />
      )}
    </Sheet>
  );
}
