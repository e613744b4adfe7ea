import { acceptWarning, type IssueCheck, type Warning } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { Button, FormSheet, Group, IconButton, Notice, Row, Text, TextField, useForm } from '../../ui';
import { useHub } from '../hub/hub-context';
import { withQuestionsFolded } from '../results/findings';

/** What blocks finalising, then the warnings. Each line is a tap from its fix. */
export function CheckList({ check, unprintable }: { check: IssueCheck; unprintable: string[] }): ReactElement {
  const { content, go } = useHub();
  const [accepting, setAccepting] = useState<Warning>();
  const { blockers, warnings } = check;
  return (
    <>
      {blockers.length > 0 && (
        <Group title="Before you can finalise">
          {withQuestionsFolded(blockers).map(({ text, place }, index) => (
            <Row
              key={index}
              title={text}
              icon="todo"
              iconColor="accent"
              onPress={place.step === 'report' ? undefined : () => go(place)}
            />
          ))}
        </Group>
      )}
      {unprintable.length > 0 && (
        <Notice
          tone="warn"
          title="Some characters will not print"
          message={`The certificate's typeface lacks ${unprintable.join(' ')}. Each prints as a question mark, so change it where you can.`}
        />
      )}
      {warnings.length > 0 && (
        <Group title="Warnings" note="Put each one right, or accept it. Any that remain print as deviations.">
          {warnings.map((warning) => {
            const { key, text, place, accepted } = warning;
            const comment = content.acceptances[key]?.comment;
            const accept = (): void => setAccepting(warning);
            return (
              <Row
                key={key}
                title={text}
                subtitle={accepted ? (comment ? `Accepted: ${comment}` : 'Accepted') : undefined}
                icon={accepted ? 'check' : 'warning'}
                iconColor={accepted ? 'muted' : 'warn'}
                onPress={place.step === 'report' ? undefined : () => go(place)}
                actions={
                  accepted ? (
                    <IconButton icon="edit" label={`Change the reason: ${text}`} onPress={accept} />
                  ) : (
                    <Button label="Accept" name={`Accept: ${text}`} variant="plain" onPress={accept} />
                  )
                }
              />
            );
          })}
        </Group>
      )}
      {accepting && <AcceptSheet warning={accepting} onClose={() => setAccepting(undefined)} />}
    </>
  );
}

function AcceptSheet({ warning, onClose }: { warning: Warning; onClose(): void }): ReactElement {
  const { key, text, needsReason } = warning;
  const { content, save } = useHub();
  const form = useForm({ comment: content.acceptances[key]?.comment ?? '' }, ({ comment }) =>
    save(acceptWarning(content, key, comment)).then(onClose),
  );
  return (
    <FormSheet title="Accept a warning" form={form} action="Accept warning" onClose={onClose}>
      <Text>{text}</Text>
      <TextField
        label="Reason"
        hint={`${needsReason ? 'Needed before you can finalise' : 'Optional'}. It prints with the deviation.`}
        {...form.field('comment')}
      />
    </FormSheet>
  );
}
