import { Chip, Group, Input } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';

interface ChipFieldProps<Value extends string> extends PropsWithChildren {
  label: string;
  description?: string;
  optionLabels: Record<Value, string>;
  value: Value[];
  onChange(value: Value[]): void;
}

export function ChipField<Value extends string>({
  label,
  description,
  optionLabels,
  value,
  onChange,
  children,
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Input.Wrapper role="group" aria-label={label} label={label} labelElement="div" description={description} size="md">
      <Group gap="sm" mt="sm">
        {children}
        <Chip.Group multiple value={value} onChange={onChange}>
          {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
            <Chip key={option} value={option}>
              {optionLabel}
            </Chip>
          ))}
        </Chip.Group>
      </Group>
    </Input.Wrapper>
  );
}
