import { placeUpdateSchema } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/chip-field';
import { FormSheet } from '@/components/form-sheet';
import { useSchemaForm } from '@/forms/use-schema-form';
import { updatePlace } from '@/services/places.service';

import type { PlaceSheetProps } from './place-sheet-props';

export function AttributesSheet({ place, onClose }: PlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const labels = t('vocabulary', { returnObjects: true });
  const form = useSchemaForm({
    schema: placeUpdateSchema,
    isPartial: true,
    draftKey: `attributes:${place.id}`,
    initialValues: { amenities: place.amenities, tags: place.assignedTags, cuisines: place.cuisines },
  });
  const { values, setFieldValue } = form;

  return (
    <FormSheet
      title={t('venue.attributes')}
      form={form}
      onSubmit={(update) => updatePlace(place.id, update)}
      onClose={onClose}
    >
      <ChipField
        label={t('venue.amenities')}
        optionLabels={labels.amenity}
        value={values.amenities}
        onChange={(amenities) => setFieldValue('amenities', amenities)}
      />
      <ChipField
        label={t('venue.tags')}
        optionLabels={labels.tag}
        value={values.tags}
        onChange={(tags) => setFieldValue('tags', tags)}
      />
      <ChipField
        label={t('venue.cuisines')}
        optionLabels={labels.cuisine}
        value={values.cuisines}
        onChange={(cuisines) => setFieldValue('cuisines', cuisines)}
      />
    </FormSheet>
  );
}
