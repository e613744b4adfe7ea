import type { Question, QuestionDraft, Stage } from '@airtest/domain';
import { canStep, SET_CHANGE_NAMES, type SetChange } from '@airtest/domain/question-editing';
import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewInstance } from 'react-native';
import { focusWithin } from '../../platform/focus';
import { Chip, Column, IconButton, Inline, Row, useLayout, type ChipProps } from '../../ui';
import type { EditDraft } from './use-draft';

/** What the editor gives to each of its lists. */
export interface DraftListProps {
  draft: QuestionDraft;
  stage?: Stage;
  changes: SetChange[];
  edit: EditDraft;
}

interface OrderedRowProps {
  id: string;
  title: string;
  subtitle?: string;
  chips?: ChipProps[];
  /** The list that it moves within. */
  among: Pick<Question, 'id' | 'stage' | 'section'>[];
  changes: SetChange[];
  /** Which way it has just been moved. Under a new heading it is drawn afresh, and must take the focus back. */
  moved?: -1 | 1;
  onPress(): void;
  onStep(step: -1 | 1): Promise<void>;
}

/** A question or a photo description, with the buttons that move it and a mark if the draft has changed it. */
export function OrderedRow({
  id,
  title,
  subtitle,
  chips = [],
  among,
  changes,
  moved,
  ...on
}: OrderedRowProps): ReactElement {
  const Buttons = useLayout().phone ? Column : Inline;
  const change = changes.find((each) => each.id === id)?.change;
  const marks: ChipProps[] = change ? [{ label: SET_CHANGE_NAMES[change], tone: 'accent' }, ...chips] : chips;
  const up = useRef<ViewInstance>(null);
  const down = useRef<ViewInstance>(null);
  useEffect(() => void (moved && focusWithin(moved < 0 ? up : down)), [moved]);
  return (
    <Row
      title={title}
      subtitle={subtitle}
      onPress={on.onPress}
      actions={
        <Buttons gap={0}>
          <View ref={up}>
            <IconButton
              icon="moveUp"
              label={`Move up: ${title}`}
              disabled={!canStep(among, id, -1)}
              onPress={() => on.onStep(-1)}
            />
          </View>
          <View ref={down}>
            <IconButton
              icon="moveDown"
              label={`Move down: ${title}`}
              disabled={!canStep(among, id, 1)}
              onPress={() => on.onStep(1)}
            />
          </View>
        </Buttons>
      }
    >
      {marks.length > 0 && (
        <Inline wrap gap={6} style={{ paddingTop: 6 }}>
          {marks.map((mark) => (
            <Chip key={mark.label} {...mark} />
          ))}
        </Inline>
      )}
    </Row>
  );
}
