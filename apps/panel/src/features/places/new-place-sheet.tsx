import { Text } from '@mantine/core';
import { placeCreationSchema } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { FormSheet } from '@/components/form-sheet';
import { PlaceFields } from '@/features/venue/place-fields';
import { parseNumber } from '@/forms/parse-numbers';
import { useSchemaForm } from '@/forms/use-schema-form';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { createPlace } from '@/services/places.service';

export function NewPlaceSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  const idempotencyKey = useIdempotencyKey();
  const form = useSchemaForm({
    schema: placeCreationSchema,
    draftKey: 'newPlace',
    initialValues: { name: '', category: 'cafe', district: '', lat: '', lng: '' },
    convertValues: (values) => ({ ...values, lat: parseNumber(values.lat), lng: parseNumber(values.lng) }),
  });
  return (
    <FormSheet
      title={t('places.add')}
      successMessage={t('places.added')}
      form={form}
      onSubmit={(body) => createPlace(body, idempotencyKey)}
      onSaved={({ id }) => navigate(`/admin/places/${id}`)}
      onClose={onClose}
    >
      <PlaceFields getInputProps={form.getInputProps} />
      <Text size="sm" c="dimmed">
        {t('places.addHint')}
      </Text>
    </FormSheet>
  );
}
