import { Textarea, TextInput } from '@mantine/core';
import { getPlaceKind, placeUpdateSchema } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form-sheet';
import { parseInteger, parseNumber } from '@/forms/parse-numbers';
import { useSchemaForm } from '@/forms/use-schema-form';
import { updatePlace } from '@/services/places.service';

import { PlaceFields } from './place-fields';
import type { PlaceSheetProps } from './place-sheet-props';

function addMissingScheme(website: string): string {
  return website === '' || website.includes('://') ? website : `https://${website}`;
}

export function DetailsSheet({ place, onClose }: PlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: placeUpdateSchema,
    isPartial: true,
    draftKey: `details:${place.id}`,
    initialValues: {
      name: place.name,
      category: place.category,
      englishName: place.englishName ?? '',
      description: place.description ?? '',
      englishDescription: place.englishDescription ?? '',
      phone: place.phone ?? '',
      website: place.website ?? '',
      address: place.address ?? '',
      district: place.district,
      lat: String(place.lat),
      lng: String(place.lng),
      radiusMeters: String(place.radiusMeters),
    },
    convertValues: (values) => ({
      ...values,
      website: addMissingScheme(values.website.trim()),
      lat: parseNumber(values.lat),
      lng: parseNumber(values.lng),
      radiusMeters: parseInteger(values.radiusMeters),
    }),
  });
  const getFieldProps = (field: keyof typeof form.values): object => ({
    label: t(`venue.fields.${field}`),
    ...form.getInputProps(field),
  });

  return (
    <FormSheet
      title={t('venue.details')}
      form={form}
      onSubmit={(update) => updatePlace(place.id, update)}
      onClose={onClose}
    >
      <PlaceFields getInputProps={form.getInputProps}>
        <Textarea {...getFieldProps('description')} />
        <TextInput {...getFieldProps('englishName')} />
        <Textarea {...getFieldProps('englishDescription')} />
        <TextInput type="tel" {...getFieldProps('phone')} />
        <TextInput type="url" {...getFieldProps('website')} />
        <TextInput {...getFieldProps('address')} />
      </PlaceFields>
      {getPlaceKind(form.values.category) === 'sight' && (
        <TextInput inputMode="numeric" {...getFieldProps('radiusMeters')} />
      )}
    </FormSheet>
  );
}
