import { formatDay } from '@airtest/domain';
import type { OneTimeLink } from '@airtest/sync/api';
import type { ReactElement } from 'react';
import { SecretLinkSheet } from './secret-link-sheet';

export function PasswordLinkSheet({
  name,
  link,
  onClose,
}: {
  name: string;
  link: OneTimeLink;
  onClose(): void;
}): ReactElement {
  return (
    <SecretLinkSheet
      title="One-time link"
      message={`Send this to ${name}, who opens it to choose a password. It works once, until ${formatDay(link.expiresAt)}.`}
      path={link.path}
      onClose={onClose}
    />
  );
}
