import { Group, NativeSelect, TextInput } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import { CATEGORIES, ISTANBUL_CENTER } from '@semt/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface PlaceFieldsProps extends PropsWithChildren {
  getInputProps(field: 'name' | 'category' | 'district' | 'lat' | 'lng'): GetInputPropsReturnType;
}

/** The fields that every place needs. `children` go between its identity and its location. */
export function PlaceFields({ getInputProps, children }: PlaceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const categories = CATEGORIES.map((value) => ({ value, label: t(`vocabulary.category.${value}`) }));
  return (
    <>
      <TextInput label={t('venue.fields.name')} {...getInputProps('name')} />
      <NativeSelect label={t('venue.fields.category')} data={categories} {...getInputProps('category')} />
      {children}
      <TextInput label={t('venue.fields.district')} {...getInputProps('district')} />
      <Group grow align="flex-start">
        {(['lat', 'lng'] as const).map((axis) => (
          <TextInput
            key={axis}
            inputMode="decimal"
            label={t(`venue.fields.${axis}`)}
            description={t('common.example', { value: ISTANBUL_CENTER[axis] })}
            {...getInputProps(axis)}
          />
        ))}
      </Group>
    </>
  );
}
