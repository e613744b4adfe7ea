import type { ReactElement } from 'react';
import { useWorkspace } from '../../data';
import { FormSheet, showToast, TextField, useForm } from '../../ui';
import { PasswordField } from '../session/account-fields';

export function NameSheet({ onClose }: { onClose(): void }): ReactElement {
  const { api, sync, user } = useWorkspace();
  const form = useForm({ name: user.name }, async (values) => {
    await api.send('PATCH', '/api/me', values);
    await sync.syncNow();
    onClose();
  });
  return (
    <FormSheet title="Change name" form={form} action="Save name" onClose={onClose}>
      <TextField
        label="Name"
        hint="Certificates that are already issued keep the name they had."
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        {...form.field('name')}
      />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: { onClose(): void }): ReactElement {
  const { api } = useWorkspace();
  const form = useForm({ currentPassword: '', password: '' }, async (values) => {
    await api.post('/api/me/password', values);
    showToast('Password changed.');
    onClose();
  });
  return (
    <FormSheet
      title="Change password"
      subtitle="This signs out your other devices."
      form={form}
      action="Save password"
      onClose={onClose}
    >
      <PasswordField
        label="Current password"
        autoFocus
        autoComplete="current-password"
        {...form.field('currentPassword')}
      />
      <PasswordField label="New password" autoComplete="new-password" {...form.field('password')} />
    </FormSheet>
  );
}
