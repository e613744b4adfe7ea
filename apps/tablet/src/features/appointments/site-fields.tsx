import { suggestClients, suggestSites, type Site, type TypedAppointment } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { Chip, Column, Columns, Inline, TextField, type Form } from '../../ui';
import { useEarlierSites } from './use-earlier-sites';

/** The site and client, with earlier ones offered as they are typed. */
export function SiteFields({ form, autoFocus }: { form: Form<TypedAppointment>; autoFocus: boolean }): ReactElement {
  // Suggestions stay until they are used or the next field is typed in, so that nothing moves under a finger.
  const [typedIn, setTypedIn] = useState<'siteName' | 'client'>();
  const earlier = useEarlierSites(typedIn, typedIn ? form.values[typedIn] : '');
  const field = (name: keyof Site): ReturnType<typeof form.field> => ({
    ...form.field(name),
    onChangeText(text) {
      setTypedIn(name === 'siteName' || name === 'client' ? name : undefined);
      form.set({ [name]: text });
    },
  });
  const fill = (values: Partial<Site>): void => {
    setTypedIn(undefined);
    form.set(values);
  };

  const sites = typedIn === 'siteName' ? suggestSites(earlier, form.values.siteName) : [];
  const clients = typedIn === 'client' ? suggestClients(earlier, form.values.client) : [];
  return (
    <>
      <Column gap={8}>
        <TextField
          label="Site name"
          autoFocus={autoFocus}
          autoComplete="off"
          autoCapitalize="words"
          {...field('siteName')}
        />
        <Suggestions
          label="Earlier sites"
          items={sites.map(({ siteName, siteAddress, client, siteContact = '' }) => ({
            text: `${siteName}, ${siteAddress.split(/[\n,]/)[0]}`,
            use: () =>
              fill({
                siteName,
                siteAddress,
                client: form.values.client || client,
                siteContact: form.values.siteContact || siteContact,
              }),
          }))}
        />
      </Column>
      <TextField label="Site address" multiline autoCapitalize="words" {...field('siteAddress')} />
      <Columns>
        <Column gap={8}>
          <TextField label="Client" autoComplete="off" autoCapitalize="words" {...field('client')} />
          <Suggestions
            label="Earlier clients"
            items={clients.map((client) => ({ text: client, use: () => fill({ client }) }))}
          />
        </Column>
        <TextField
          label="Site contact"
          hint="Optional: a name and a number to ring"
          autoComplete="off"
          {...field('siteContact')}
        />
      </Columns>
    </>
  );
}

function Suggestions({ label, items }: { label: string; items: { text: string; use(): void }[] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Inline wrap role="group" aria-label={label}>
      {items.map(({ text, use }, index) => (
        <Chip key={index} label={text} icon="history" tone="accent" onPress={use} />
      ))}
    </Inline>
  );
}
