import type { TestType } from '@airtest/domain';
import type { FormItem } from '@airtest/report';
import { useEffect, useState } from 'react';
import { showFailure } from '../../../ui';
import { loadEngine } from '../../certificate';
import { useSample } from '../use-sample';

export function useFormItems(testType: TestType): FormItem[] | undefined {
  const sample = useSample(testType);
  const [items, setItems] = useState<FormItem[]>();
  useEffect(() => {
    if (sample) loadEngine().then(({ formItems }) => setItems(formItems(sample)), showFailure);
  }, [sample]);
  return items;
}
