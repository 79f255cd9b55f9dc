import { placeUpdateSchema } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form-sheet';
import { Notice } from '@/components/notice';
import { useSchemaForm } from '@/forms/use-schema-form';
import { WEEKDAYS } from '@/i18n/formatters';
import { updatePlace } from '@/services/places.service';

import { DayHoursField } from './day-hours-field';
import type { PlaceSheetProps } from './place-sheet-props';

export function HoursSheet({ place, onClose }: PlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: placeUpdateSchema,
    draftKey: `hours:${place.id}`,
    initialValues: { hours: place.hours },
  });
  return (
    <FormSheet
      title={t('venue.hours')}
      form={form}
      onSubmit={(update) => updatePlace(place.id, update)}
      onClose={onClose}
    >
      {WEEKDAYS.map((day) => (
        <DayHoursField key={day} day={day} form={form} />
      ))}
      {form.errors.hours && <Notice tone="error">{form.errors.hours}</Notice>}
    </FormSheet>
  );
}
