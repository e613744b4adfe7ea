import {
  METHOD_NAMES,
  METHODS,
  saveConsultancy,
  TEST_TYPE_NAMES,
  typedConsultancy,
  type Consultancy,
  type Method,
  type WithId,
} from '@airtest/domain';
import type { ReactElement } from 'react';
import { useConsultancy, useWorkspace } from '../../data';
import {
  Button,
  Choice,
  Columns,
  goBack,
  Group,
  Loading,
  MultiChoice,
  optionsOf,
  Screen,
  showToast,
  Switch,
  TextField,
  useForm,
  useLeaveGuard,
} from '../../ui';

const METHOD_DETAILS: Record<Method, string> = {
  hsg248: 'A sample with too little air, too few fields or a drifting flow cannot pass.',
  fixedLimit: 'Any result under 0.010 passes, however little air was sampled.',
};

export function ConsultancyScreen(): ReactElement {
  const consultancy = useConsultancy();
  if (consultancy) return <ConsultancyForm consultancy={consultancy} />;
  return (
    <Screen title="Consultancy" back="/office">
      <Loading />
    </Screen>
  );
}

function ConsultancyForm({ consultancy }: { consultancy: WithId<Consultancy> }): ReactElement {
  const { store } = useWorkspace();
  const form = useForm(typedConsultancy(consultancy), async (_, edits) => {
    await store.write([saveConsultancy(consultancy, { ...typedConsultancy(consultancy), ...edits })]);
    showToast('Consultancy saved.');
    guard.leave(() => goBack('/office'));
  });
  const guard = useLeaveGuard(form.dirty);

  return (
    <Screen
      title="Consultancy"
      back="/office"
      footer={<Button label="Save consultancy" variant="primary" busy={form.busy} onPress={form.submit} />}
    >
      <Group title="Printed on every certificate" padded>
        <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
        <TextField label="Address" multiline autoCapitalize="words" {...form.field('address')} />
        <Columns>
          <TextField label="Phone" inputMode="tel" {...form.field('phone')} />
          <TextField label="E-mail" inputMode="email" autoCapitalize="none" {...form.field('email')} />
        </Columns>
      </Group>
      <Group title="Accreditation" note="Only certificates of the ticked types carry the accreditation mark." padded>
        <TextField label="Accreditation number" autoCapitalize="characters" {...form.field('accreditationNo')} />
        <MultiChoice
          label="Types of test that it covers"
          options={optionsOf(TEST_TYPE_NAMES)}
          {...form.choice('accreditedTypes')}
        />
      </Group>
      <Group
        title="Results"
        note="A test keeps the method and rule that it started with, and its certificate names them."
        padded
      >
        <Choice
          label="Reporting method"
          options={METHODS.map((value) => ({ value, label: METHOD_NAMES[value], detail: METHOD_DETAILS[value] }))}
          {...form.choice('method')}
        />
        <Switch
          label="80% rule for four-stage clearances"
          hint="With five or more samples, pass when 80% are under 0.010 f/ml and all are under 0.015. When it is off, every sample must pass."
          {...form.choice('eightyPercentRule')}
        />
      </Group>
      <Group title="Verification" padded>
        <TextField
          label="Public address"
          placeholder="https://reports.example.com"
          hint="Where clients can reach this server. Certificates carry a code for checking them only once this is set."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('publicUrl')}
        />
      </Group>
      {guard.question}
    </Screen>
  );
}
