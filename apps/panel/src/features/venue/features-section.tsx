import { Card, Stack, Switch } from '@mantine/core';
import type { PlaceFeatures, StaffPlace } from '@semt/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/notice';
import { Section } from '@/components/section';
import { useSave } from '@/hooks/use-save';
import { updatePlace } from '@/services/places.service';

const FEATURE_NAMES = ['reservation', 'menu', 'occupancy'] as const;

export function FeaturesSection({ place }: { place: StaffPlace }): ReactElement {
  const { t } = useTranslation();
  const update = useSave({
    save: (features: Partial<PlaceFeatures>) => updatePlace(place.id, { features }),
    successMessage: t('common.saved'),
  });
  const features = { ...place.features, ...(update.isPending && update.variables) };

  return (
    <Section title={t('venue.features')}>
      <Card>
        <Stack>
          {FEATURE_NAMES.map((name) => (
            <Switch
              key={name}
              label={t(`venue.featureLabels.${name}`)}
              description={t(`venue.featureHints.${name}`)}
              checked={features[name]}
              onChange={(event) => update.mutate({ [name]: event.currentTarget.checked })}
            />
          ))}
        </Stack>
      </Card>
      <ErrorNotice error={update.error} />
    </Section>
  );
}
