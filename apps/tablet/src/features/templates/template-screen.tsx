import {
  DEFAULT_TEMPLATE,
  TEMPLATE_KIND_NAMES,
  TEMPLATE_LIMITS,
  TEST_TYPE_NAMES,
  type Template,
  type TestType,
  type WithId,
} from '@airtest/domain';
import {
  checkedTemplate,
  chooseTemplate,
  newForm,
  newHouseStyle,
  removeTemplate,
  saveTemplate,
} from '@airtest/domain/templates';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useConsultancy, useRecord, useWorkspace } from '../../data';
import {
  Button,
  Empty,
  goBack,
  Group,
  IconButton,
  Loading,
  optionsOf,
  Screen,
  Select,
  showFailure,
  showToast,
  Switch,
  TextField,
  useForm,
  useLeaveGuard,
} from '../../ui';
import { BrandFields, LayoutField } from './brand-fields';
import { Designer } from './designer/designer';
import { HouseFields } from './house-fields';
import { UploadField } from './upload-field';
import { UPLOAD_LIMIT, uploadForm } from './uploads';
import { WithPreview } from './with-preview';

const LIST = '/office/templates';

/** `id` is a template's, or the kind of a new one. */
export function TemplateScreen({ id }: { id: string }): ReactElement {
  if (id === 'whiteLabel') return <Editor initial={{ ...DEFAULT_TEMPLATE, name: TEMPLATE_KIND_NAMES.whiteLabel }} />;
  if (id === 'house') return <Editor initial={newHouseStyle()} />;
  return id === 'form' ? <NewForm /> : <Existing id={id} />;
}

function Existing({ id }: { id: string }): ReactElement {
  const saved = useRecord('template', id);
  if (saved) {
    const { id: _, ...initial } = saved;
    return <Editor key={id} initial={initial} saved={saved} />;
  }
  return (
    <Screen title="Template" back={LIST}>
      {saved === null ? <Empty icon="template" message="This template has been deleted." /> : <Loading />}
    </Screen>
  );
}

function NewForm(): ReactElement {
  const { files } = useWorkspace();
  const [testType, setTestType] = useState<TestType>('fourStage');
  const [form, setForm] = useState<Template>();
  if (form) return <Editor initial={form} />;
  return (
    <Screen title={TEMPLATE_KIND_NAMES.form} back={LIST}>
      <Group
        padded
        note="Next you place the results on it. Whatever you leave off, or does not fit, goes on continuation pages."
      >
        <Select label="Test type" options={optionsOf(TEST_TYPE_NAMES)} value={testType} onChange={setTestType} />
        <UploadField
          label="Blank form"
          hint={`A PDF of up to ${TEMPLATE_LIMITS.formPages} pages and ${UPLOAD_LIMIT}, with no password.`}
          held={false}
          onUpload={() => uploadForm(files).then((paper) => paper && setForm(newForm(paper.name, testType, paper)))}
        />
      </Group>
    </Screen>
  );
}

function Editor({ initial, saved }: { initial: Template; saved?: WithId<Template> }): ReactElement {
  const { store, actor } = useWorkspace();
  const consultancy = useConsultancy();
  const [putToUse, setPutToUse] = useState(!saved);
  const form = useForm(initial, async (template) => {
    const id = saved?.id ?? actor.newId();
    const only = template.kind === 'form' ? template.testType : undefined;
    await store.write([
      ...saveTemplate(id, template),
      ...(putToUse && consultancy ? chooseTemplate(consultancy, id, only) : []),
    ]);
    leave('Template saved.');
  });
  const guard = useLeaveGuard(form.dirty);
  const template = form.values;
  const withdrawRefusal = useRef<() => void>(undefined);
  useEffect(() => void withdrawRefusal.current?.(), [template]);

  function leave(message: string, undo?: () => unknown): void {
    showToast(message, { undo });
    guard.leave(() => goBack(LIST));
  }

  async function save(): Promise<void> {
    if (await form.submit()) return;
    // The field that is wrong may be on a tab that is not showing, so its refusal floats until the next edit.
    try {
      checkedTemplate(template);
    } catch (refusal) {
      withdrawRefusal.current = showFailure(refusal);
    }
  }

  async function remove(old: WithId<Template>): Promise<void> {
    await store.write(removeTemplate(old));
    const { id, ...data } = old;
    leave('Template deleted.', () => store.write(saveTemplate(id, data)));
  }

  const identity: ReactNode = (
    <Group padded>
      <TextField label="Template name" maxLength={TEMPLATE_LIMITS.nameLength} {...form.field('name')} />
      {!saved && (
        <Switch
          label={template.kind === 'form' ? `Use for: ${TEST_TYPE_NAMES[template.testType]}` : 'Use as the default'}
          value={putToUse}
          onChange={setPutToUse}
        />
      )}
    </Group>
  );

  return (
    <Screen
      title={TEMPLATE_KIND_NAMES[template.kind]}
      back={LIST}
      width="full"
      scroll={false}
      actions={saved && <IconButton icon="delete" label="Delete template" color="fail" onPress={() => remove(saved)} />}
      footer={<Button label="Save template" variant="primary" busy={form.busy} onPress={save} />}
    >
      {template.kind === 'form' ? (
        <Designer form={template} onChange={form.set}>
          {identity}
          <BrandFields form={form} title="Continuation pages" />
        </Designer>
      ) : (
        <WithPreview templateOf={() => template}>
          {identity}
          {template.kind === 'whiteLabel' && (
            <Group padded>
              <LayoutField value={template.layout} onChange={(layout) => form.set({ layout })} />
            </Group>
          )}
          {template.kind === 'house' && <HouseFields house={template} onChange={form.set} />}
          <BrandFields form={form} title="Colour and footer" />
        </WithPreview>
      )}
      {guard.question}
    </Screen>
  );
}
