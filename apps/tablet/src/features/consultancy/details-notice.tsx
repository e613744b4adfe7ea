import { lackingDetails } from '@airtest/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useConsultancy } from '../../data';
import { Button, Notice } from '../../ui';

/** Asks an admin for what every certificate must say of its issuer, until it has been entered. */
export function DetailsNotice(): ReactElement | null {
  const consultancy = useConsultancy();
  const lacking = consultancy && lackingDetails(consultancy);
  if (!lacking) return null;
  return (
    <Notice tone="warn" title={`Your certificates need your ${lacking}`}>
      <Button label="Enter details" onPress={() => router.push('/office/consultancy')} />
    </Notice>
  );
}
