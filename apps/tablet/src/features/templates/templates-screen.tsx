import {
  DEFAULT_TEMPLATE,
  TEMPLATE_KIND_NAMES,
  templateFor,
  TEST_TYPE_NAMES,
  TEST_TYPES,
  type Consultancy,
  type FileRef,
  type Template,
  type TestType,
  type WithId,
} from '@airtest/domain';
import { chooseTemplate, setLogo } from '@airtest/domain/templates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useConsultancy, useTemplates, useWorkspace } from '../../data';
import { Chip, Group, Loading, Row, Screen, Select, showToast } from '../../ui';
import { UploadField } from './upload-field';
import { UPLOAD_LIMIT, uploadLogo } from './uploads';
import { WithPreview } from './with-preview';

const NEW_TEMPLATES: Record<Template['kind'], string> = {
  whiteLabel: 'A ready-made layout with your logo, colour and footer',
  house: 'Your letterhead, typeface, sections and wording',
  form: 'The blank PDF of your paper form, filled in',
};

const open = (id: string): void => router.push(`/office/templates/${id}`);

export function TemplatesScreen(): ReactElement {
  const consultancy = useConsultancy();
  const templates = useTemplates();
  return (
    <Screen title="Templates" back="/office" width="full" scroll={false}>
      {consultancy && templates ? (
        <WithPreview templateOf={(testType) => templateFor(consultancy, templates, testType)}>
          <Settings consultancy={consultancy} templates={[...templates].sort((a, b) => a.name.localeCompare(b.name))} />
        </WithPreview>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

function Settings({
  consultancy,
  templates,
}: {
  consultancy: WithId<Consultancy>;
  templates: WithId<Template>[];
}): ReactElement {
  const { store, files } = useWorkspace();
  const { logo, templateId, templateByType } = consultancy;
  // Choosing a file can take minutes, in which a colleague's change to the consultancy may arrive.
  const saveLogo = async (file: FileRef | undefined): Promise<void> =>
    store.write(setLogo((await store.get('consultancy', consultancy.id)) ?? consultancy, file));
  const removeLogo = async (): Promise<void> => {
    await saveLogo(undefined);
    showToast('Logo removed.', { undo: () => saveLogo(logo) });
  };

  const choice = (label: string, none: string, chosen: string | undefined, testType?: TestType): ReactElement => (
    <Select
      key={label}
      label={label}
      options={[{ value: '', label: none }, ...templates.map(({ id, name }) => ({ value: id, label: name }))]}
      value={templates.find(({ id }) => id === chosen)?.id ?? ''}
      onChange={(id) => store.write(chooseTemplate(consultancy, id || undefined, testType))}
    />
  );

  return (
    <>
      <Group title="Branding" padded>
        <UploadField
          label="Logo"
          hint={`PNG or JPEG, up to ${UPLOAD_LIMIT}.`}
          held={logo !== undefined}
          picture={logo}
          onUpload={() => uploadLogo(files).then((file) => (file ? saveLogo(file) : undefined))}
          onRemove={removeLogo}
        />
      </Group>
      <Group>
        <Row
          title="Accreditation number"
          value={consultancy.accreditationNo || 'Not set'}
          onPress={() => router.push('/office/consultancy')}
        />
        <Row
          title="Verification code"
          subtitle={consultancy.publicUrl ? undefined : "Printed once the server's public address is set"}
          value={consultancy.publicUrl ? 'On' : 'Off'}
          onPress={() => router.push('/office/consultancy')}
        />
      </Group>
      {templates.length > 0 && (
        <Group title="Your templates">
          {templates.map(({ id, name, kind }) => (
            <Row
              key={id}
              title={name}
              subtitle={TEMPLATE_KIND_NAMES[kind]}
              trailing={id === templateId && <Chip label="Default" tone="accent" />}
              onPress={() => open(id)}
            />
          ))}
        </Group>
      )}
      <Group title="New template">
        {Object.entries(TEMPLATE_KIND_NAMES).map(([kind, name]) => (
          <Row
            key={kind}
            icon="add"
            title={name}
            subtitle={NEW_TEMPLATES[kind as Template['kind']]}
            onPress={() => open(kind)}
          />
        ))}
      </Group>
      {templates.length > 0 && (
        <Group
          title="Which template each test uses"
          note="A certificate keeps the template that it was issued with."
          padded
        >
          {choice('Default', DEFAULT_TEMPLATE.name, templateId)}
          {TEST_TYPES.map((type) => choice(TEST_TYPE_NAMES[type], 'The default', templateByType?.[type], type))}
        </Group>
      )}
    </>
  );
}
