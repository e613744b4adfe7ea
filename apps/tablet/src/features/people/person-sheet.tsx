import { ROLE_NAMES, ROLES, type Role } from '@airtest/domain';
import type { NewPerson } from '@airtest/sync/api';
import type { ReactElement } from 'react';
import { Choice, FormSheet, TextField, useForm } from '../../ui';
import { EmailField } from '../session/account-fields';

const ROLE_DETAILS: Record<Role, string> = {
  analyst: 'Sees their own appointments, and records tests.',
  admin: 'Also books work, runs the office and sees every record.',
};

interface PersonSheetProps {
  /** Left out for someone new. */
  person?: NewPerson;
  onSave(person: NewPerson): Promise<void>;
  onClose(): void;
}

export function PersonSheet({ person, onSave, onClose }: PersonSheetProps): ReactElement {
  const { name = '', email = '', role = 'analyst' } = person ?? {};
  const form = useForm<NewPerson>({ name, email, role }, (values) => onSave(values).then(onClose));
  return (
    <FormSheet
      title={person ? 'Edit person' : 'Add person'}
      form={form}
      action={person ? 'Save' : 'Add and get link'}
      onClose={onClose}
    >
      <TextField
        label="Name"
        hint="As it should be printed on certificates"
        autoFocus={!person}
        autoCapitalize="words"
        autoComplete="off"
        {...form.field('name')}
      />
      <EmailField autoComplete="off" {...form.field('email')} />
      <Choice
        label="Role"
        options={ROLES.map((value) => ({ value, label: ROLE_NAMES[value], detail: ROLE_DETAILS[value] }))}
        {...form.choice('role')}
      />
    </FormSheet>
  );
}
