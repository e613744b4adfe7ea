import { useState, type ReactElement } from 'react';
import { IconButton, TextField, type TextFieldProps } from '../../ui';

type Props = Omit<TextFieldProps, 'label'> & { label?: string };

export function EmailField(props: Props): ReactElement {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: Props): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={<IconButton icon="view" label="Show what is typed" selected={shown} onPress={() => setShown(!shown)} />}
      {...props}
    />
  );
}
