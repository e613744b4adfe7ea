import { LAYOUT_NAMES, LAYOUTS, TEMPLATE_LIMITS, type Layout, type Template } from '@airtest/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../data';
import { arrowGroup, arrowMember } from '../../platform/focus';
import { Choice, Group, Inline, makeStyles, RADIUS, SIZE, TextField, Touchable, type Form } from '../../ui';
import { UploadField } from './upload-field';
import { uploadLogo } from './uploads';

const LAYOUT_DETAILS: Record<Layout, string> = {
  modern: 'Open and quiet, with a large verdict',
  classic: 'Formal and centred, with numbered sections',
  boxed: 'Compact, like a laboratory form',
};

const SWATCHES = {
  Navy: '#14467d',
  Teal: '#0b5f6a',
  Forest: '#2c5530',
  Claret: '#6b1f2a',
  Purple: '#4b2e83',
  Graphite: '#30353d',
};

export function LayoutField({ value, onChange }: { value: Layout; onChange(layout: Layout): void }): ReactElement {
  const options = LAYOUTS.map((layout) => ({
    value: layout,
    label: LAYOUT_NAMES[layout],
    detail: LAYOUT_DETAILS[layout],
  }));
  return <Choice label="Layout" options={options} value={value} onChange={onChange} />;
}

/** What every kind of template takes. */
export function BrandFields({ form, title }: { form: Form<Template>; title: string }): ReactElement {
  const styles = useStyles();
  const { files } = useWorkspace();
  const { colour, accreditationMark } = form.values;
  const stop = Math.max(0, Object.values(SWATCHES).indexOf(colour));
  return (
    <Group title={title} padded>
      <Inline wrap gap={0} role="radiogroup" aria-label="Ready-made colours" {...arrowGroup()}>
        {Object.entries(SWATCHES).map(([name, swatch], index) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={colour === swatch}
            {...arrowMember(index === stop)}
            onPress={() => form.set({ colour: swatch })}
            style={[styles.ring, colour === swatch && styles.chosen]}
          >
            <View style={[styles.swatch, { backgroundColor: swatch }]} />
          </Touchable>
        ))}
      </Inline>
      <TextField
        label="Colour code"
        hint="A pale colour is darkened where it is used for text."
        autoCapitalize="none"
        {...form.field('colour')}
      />
      <TextField label="Footer text" multiline maxLength={TEMPLATE_LIMITS.footerLength} {...form.field('footer')} />
      <UploadField
        label="Accreditation mark"
        hint="Printed only on the test types that you have ticked as accredited."
        held={accreditationMark !== undefined}
        picture={accreditationMark}
        onUpload={() => uploadLogo(files).then((file) => file && form.set({ accreditationMark: file }))}
        onRemove={() => form.set({ accreditationMark: undefined })}
      />
    </Group>
  );
}

const useStyles = makeStyles((colors) => ({
  ring: {
    width: SIZE.target,
    height: SIZE.target,
    padding: 4,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
  swatch: { flex: 1, borderRadius: RADIUS.round, borderWidth: 1, borderColor: colors.line },
}));
