import { photoPresets, subjectOf, TEXT_LIMITS, type PhotoSubject, type TestContent } from '@airtest/domain';
import type { ReactElement } from 'react';
import { Columns, Select, TextField } from '../../ui';

interface SubjectFieldsProps {
  content: TestContent;
  subject: PhotoSubject;
  onChange(subject: PhotoSubject): void;
  error?: string;
}

const OTHER = '';

/** What a photo is of. Choosing a preset fills in the description, which can then be edited. */
export function SubjectFields({ content, subject, onChange, error }: SubjectFieldsProps): ReactElement {
  const presets = photoPresets(content, subject.stage);
  const choose = (id: string): void =>
    onChange({
      ...subject,
      ...subjectOf(
        presets.find((preset) => preset.id === id),
        subject.stage,
      ),
    });
  return (
    <>
      <Columns min={160} gap={12}>
        <Select
          label="Photo of"
          options={[
            ...presets.map(({ id, description }) => ({ value: id, label: description })),
            { value: OTHER, label: 'Something else' },
          ]}
          value={subject.preset?.id ?? OTHER}
          onChange={choose}
        />
        {subject.stage && (
          <TextField
            label="Area"
            placeholder="Optional"
            maxLength={TEXT_LIMITS.short}
            value={subject.area ?? ''}
            onChangeText={(area) => onChange({ ...subject, area })}
          />
        )}
      </Columns>
      <TextField
        label="Description"
        placeholder="What the photo shows"
        maxLength={TEXT_LIMITS.short}
        value={subject.description}
        error={error}
        onChangeText={(description) => onChange({ ...subject, description })}
      />
    </>
  );
}
