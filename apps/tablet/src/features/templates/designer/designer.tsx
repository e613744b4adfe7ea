import { TEST_TYPE_NAMES, TYPEFACE_NAMES, type FormTemplate, type Placement, type Point } from '@airtest/domain';
import { addBox, changeBox, isInResultsRow, nextPlace, removeBox, replacePaper } from '@airtest/domain/templates';
import type { FormItem } from '@airtest/report';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';
import { useWorkspace } from '../../../data';
import {
  Column,
  FLOATING_SHADOW,
  Group,
  Inline,
  Loading,
  makeStyles,
  optionsOf,
  RADIUS,
  Segmented,
  Select,
  showFailure,
  showToast,
  Text,
} from '../../../ui';
import { Preview } from '../preview';
import { UploadField } from '../upload-field';
import { uploadForm } from '../uploads';
import { Panel, useSideBySide } from '../with-preview';
import { FormPage, type Paper } from './form-page';
import { Inspector } from './inspector';
import { Palette, type Carrying } from './palette';
import { PlacedBox } from './placed-box';
import { within } from './use-drag';
import { useFormItems } from './use-form-items';

const VIEWS = optionsOf({ design: 'Design', preview: 'Preview' });
const PANELS = optionsOf({ items: 'Items', settings: 'Settings' });
const TEXT_BOX = { w: 120, h: 18 };
const COLUMN_BOX = { w: 60, h: 18 };

interface DesignerProps {
  form: FormTemplate;
  onChange(change: Partial<FormTemplate>): void;
  /** The settings that it shares with other kinds of template. */
  children: ReactNode;
}

/** A consultancy's blank form, and the boxes that fill it in. */
export function Designer({ form, onChange, children }: DesignerProps): ReactElement {
  const styles = useStyles();
  const beside = useSideBySide();
  const items = useFormItems(form.testType);
  const [view, setView] = useState<'design' | 'preview'>('design');
  const [panel, setPanel] = useState<'items' | 'settings'>('items');
  const [wantedPage, setPage] = useState(0);
  const [selected, select] = useState<number>();
  const [carried, setCarried] = useState<Point & { label: string }>();
  const root = useRef<ViewInstance>(null);
  const sheet = useRef<Paper>(null);
  const page = Math.min(wantedPage, form.pages.length - 1);
  const chosen = form.placements[selected ?? -1];

  const itemOf = ({ item: id }: Placement): FormItem =>
    items?.find((item) => item.id === id) ?? { id, label: items ? 'No longer asked' : '', group: '' };

  function add(box: Placement): void {
    onChange(addBox(form, box));
    select(form.placements.length);
    setView('design');
  }

  async function place({ id, drawn }: FormItem, at?: Point): Promise<void> {
    const corner = at ? await sheet.current?.pointAt(at) : nextPlace(form, id, page);
    if (corner)
      add({ item: id, page, ...(drawn ?? (isInResultsRow({ item: id }) ? COLUMN_BOX : TEXT_BOX)), ...corner });
  }

  function copy(box: Placement): void {
    const ticks = itemOf(box).ticks ?? [];
    const next = ticks[(ticks.findIndex(({ value }) => value === box.tickWhen) + 1) % ticks.length];
    add(
      box.tickWhen === undefined
        ? { ...box, y: box.y + box.h + 4 }
        : { ...box, x: box.x + 3 * box.w, tickWhen: next?.value },
    );
  }

  function remove(index: number): void {
    const { placements } = form;
    onChange(removeBox(form, index));
    select(undefined);
    showToast('Box removed.', { undo: () => onChange({ placements }) });
  }

  function moveChosenTo(corner: Point): void {
    if (selected !== undefined) onChange(changeBox(form, selected, { ...corner, page }));
  }

  const carrying: Carrying = {
    onPlace: (item, at) => void place(item, at).catch(showFailure),
    // A drop is measured too, so that it cannot overtake the last move and leave the label behind.
    onCarry: (held) =>
      void within(root.current, held ?? { x: 0, y: 0 }).then((at) =>
        setCarried(held && { ...at, label: held.item.label }),
      ),
  };

  const pages = form.pages.map((_, value) => ({ value, label: `Page ${value + 1}` }));
  // It changes place when the tablet is turned, and the key keeps its zoom.
  const paper = (
    <Column key="paper" grow gap={8} style={styles.paper}>
      <Inline>
        <Segmented label="View" hideLabel options={VIEWS} value={view} onChange={setView} style={styles.fill} />
        {pages.length > 1 && view === 'design' && (
          <Select label="Page" hideLabel options={pages} value={page} onChange={setPage} style={styles.pages} />
        )}
      </Inline>
      {view === 'preview' ? (
        <Preview template={form} testType={form.testType} />
      ) : (
        <FormPage ref={sheet} form={form} page={page} chosen={chosen} onTap={moveChosenTo}>
          {(scale) =>
            form.placements.map(
              (box, i) =>
                box.page === page && (
                  <PlacedBox
                    key={i}
                    box={box}
                    item={itemOf(box)}
                    scale={scale}
                    rows={form.rows}
                    selected={i === selected}
                    onSelect={() => select(i)}
                    onDone={() => select(undefined)}
                    onChange={(change) => onChange(changeBox(form, i, change))}
                    onRemove={() => remove(i)}
                  />
                ),
            )
          }
        </FormPage>
      )}
    </Column>
  );

  const inspecting = chosen !== undefined && selected !== undefined;
  return (
    <View ref={root} style={[styles.fill, styles.panes, beside && styles.row]}>
      {!beside && paper}
      {inspecting && (
        <Panel beside={beside}>
          <Inspector
            key={selected}
            box={chosen}
            item={itemOf(chosen)}
            rows={form.rows}
            onChange={(change) => onChange(changeBox(form, selected, change))}
            onChangeRows={(rows) => onChange({ rows })}
            onCopy={() => copy(chosen)}
            onRemove={() => remove(selected)}
            onDone={() => select(undefined)}
          />
        </Panel>
      )}
      <Panel beside={beside} hidden={inspecting}>
        <Segmented label="Panel" hideLabel options={PANELS} value={panel} onChange={setPanel} />
        {panel === 'settings' ? (
          <>
            {children}
            <PaperFields form={form} onChange={onChange} />
          </>
        ) : items ? (
          <Palette items={items} placements={form.placements} {...carrying} />
        ) : (
          <Loading />
        )}
      </Panel>
      {beside && paper}
      {carried && (
        <View style={[styles.carried, { left: carried.x, top: carried.y }]}>
          <Text variant="label" color="onAccent" numberOfLines={1}>
            {carried.label}
          </Text>
        </View>
      )}
    </View>
  );
}

function PaperFields({ form, onChange }: Omit<DesignerProps, 'children'>): ReactElement {
  const { files } = useWorkspace();
  const replace = async (): Promise<void> => {
    const paper = await uploadForm(files);
    if (paper) onChange(replacePaper(form, { file: paper.file, pages: paper.pages }));
  };
  return (
    <Group title="The form" padded>
      <Select
        label="Questions from"
        options={optionsOf(TEST_TYPE_NAMES)}
        value={form.testType}
        onChange={(testType) => onChange({ testType })}
      />
      <Select
        label="Typeface"
        options={optionsOf(TYPEFACE_NAMES)}
        value={form.typeface}
        onChange={(typeface) => onChange({ typeface })}
      />
      <UploadField label="Blank form" hint="A new issue of the form keeps your boxes." held onUpload={replace} />
    </Group>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1, minHeight: 0 },
  panes: { gap: 8 },
  row: { flexDirection: 'row', gap: 24 },
  paper: { flex: 1.3, paddingBottom: 8 },
  pages: { width: 132 },
  carried: {
    position: 'absolute',
    maxWidth: 220,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    borderTopLeftRadius: 0,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
