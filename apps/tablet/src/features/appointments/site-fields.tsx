import { suggestClients, suggestSites, type Site, type TypedAppointment } from '@airtest/domain';
import { useState, type ReactElement } from 'react';
import { Columns, TextField, type Form } from '../../ui';
import { SuggestingField } from './suggesting-field';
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
      <SuggestingField
        label="Site name"
        autoFocus={autoFocus}
        {...field('siteName')}
        listLabel="Earlier sites"
        suggestions={sites.map(({ siteName, siteAddress, client, siteContact = '' }) => ({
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
      <TextField label="Site address" multiline autoCapitalize="words" {...field('siteAddress')} />
      <Columns>
        <SuggestingField
          label="Client"
          {...field('client')}
          listLabel="Earlier clients"
          suggestions={clients.map((client) => ({ text: client, use: () => fill({ client }) }))}
        />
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
