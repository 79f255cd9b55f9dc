import { TextInput, type TextInputProps } from '@mantine/core';
import { TEXT_LIMITS } from '@semt/domain';
import type { ReactElement } from 'react';
import { IoSearch } from 'react-icons/io5';

export function SearchInput({
  onSearch,
  ...props
}: TextInputProps & { onSearch(searchText: string): void }): ReactElement {
  return (
    <TextInput
      type="search"
      aria-label={props.label ? undefined : props.placeholder}
      maxLength={TEXT_LIMITS.search}
      leftSection={<IoSearch aria-hidden />}
      leftSectionPointerEvents="none"
      onChange={(event) => onSearch(event.currentTarget.value)}
      // The keyboard's search key must not submit a surrounding form.
      onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      {...props}
    />
  );
}
