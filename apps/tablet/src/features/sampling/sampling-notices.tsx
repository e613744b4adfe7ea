import { opticsOf } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Button, Notice } from '../../ui';
import { useHub } from '../hub/hub-context';

/** What stands between the samples and a result. */
export function SamplingNotices(): ReactElement {
  const { content, results, go } = useHub();
  const locked = results.stages[2]?.locked;
  const unreplaced = content.slides.filter((_, index) => {
    const result = results.slides[index];
    return (result?.state === 'uncountable' || result?.state === 'void') && !result.replacedBy;
  });
  return (
    <>
      {locked && <Notice tone="warn" icon="lock" title="Stage 3 is locked" message={locked} />}
      {content.slides.length > 0 && !opticsOf(content.setup) && (
        <Notice tone="warn" message="No result can be worked out without the graticule and filter diameters.">
          <Button label="Go to Site setup" onPress={() => go({ step: 'setup', id: 'graticuleDiamUm' })} />
        </Notice>
      )}
      {unreplaced.length > 0 && (
        <Notice
          tone="warn"
          title={`${unreplaced.map(({ label }) => label).join(', ')} ${unreplaced.length > 1 ? 'need' : 'needs'} replacing`}
          message="Take another sample, and mark its slide as the replacement."
        />
      )}
    </>
  );
}
