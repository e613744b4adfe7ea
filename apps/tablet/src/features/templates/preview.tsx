import { unlessRefused, type FileRef, type Template, type TestType } from '@airtest/domain';
import { checkedTemplate } from '@airtest/domain/templates';
import { useEffect, useState, type ReactElement } from 'react';
import samplePhoto from '../../../assets/sample-photo.jpg';
import { useWorkspace } from '../../data';
import { readAsset } from '../../platform/assets';
import { Column, Loading, messageOf, Notice } from '../../ui';
import { PdfViewer, renderSnapshot } from '../certificate';
import { SAMPLE_PHOTO, useSample } from './use-sample';

const TYPING_PAUSE_MS = 250;

/** Nothing while a value is half typed: the field says what is wrong, and the last good preview stays. */
const drawable = (template: Template): Template | undefined =>
  unlessRefused(() => checkedTemplate({ ...template, name: 'Preview' }));

/** A sample certificate in this template, made by the same code as a real one, as the template changes. */
export function Preview({ template, testType }: { template: Template; testType: TestType }): ReactElement {
  const { files } = useWorkspace();
  const sample = useSample(testType);
  const [made, setMade] = useState<{ bytes?: Uint8Array; failure?: string }>({});

  useEffect(() => {
    const checked = drawable(template);
    if (!sample || !checked) return;
    let wanted = true;
    const read = (file: FileRef): Promise<Uint8Array> =>
      file === SAMPLE_PHOTO ? readAsset(samplePhoto) : files.read(file);
    const timer = setTimeout(() => {
      renderSnapshot({ read }, { ...sample, template: checked }).then(
        (bytes) => wanted && setMade({ bytes }),
        (error: unknown) => wanted && setMade({ failure: messageOf(error) }),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [files, sample, template]);

  return (
    <Column grow>
      {made.bytes ? (
        <PdfViewer bytes={made.bytes} label="Preview" />
      ) : made.failure ? (
        <Notice tone="fail" title="No preview" message={made.failure} />
      ) : (
        <Loading label="Making the preview" />
      )}
    </Column>
  );
}
