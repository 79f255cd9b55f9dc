import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';

const STYLES = {
  input: { height: '4rem', fontSize: '1.75rem', fontWeight: 700, letterSpacing: '0.15em', textAlign: 'center' },
} as const;

export function CodeInput(props: TextInputProps): ReactElement {
  return (
    <TextInput
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect="off"
      spellCheck={false}
      enterKeyHint="go"
      styles={STYLES}
      {...props}
    />
  );
}
