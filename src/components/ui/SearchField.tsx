import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      role="searchbox"
      icon="search-outline"
      placeholder={props.label}
      isClearable
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
