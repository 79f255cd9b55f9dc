import { TEXT_LIMITS } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationOffBanner } from '@/components/location/location-off-banner';
import { Chip, ChipStrip, Section, TextField } from '@/components/ui';
import { useUserLocation } from '@/hooks/queries/use-user-location';

const SUGGESTED_AREAS = ['Kadıköy', 'Sultanahmet', 'Karaköy', 'Beyoğlu', 'Balat', 'Beşiktaş', 'Üsküdar'];

interface AreaFieldProps {
  area: string;
  /** What the planner centres on while `area` is empty, if that is not the user's position. */
  anchorLabel: string | undefined;
  error: string | undefined;
  onChange: (area: string) => void;
}

export function AreaField({ area, anchorLabel, error, onChange }: AreaFieldProps): ReactNode {
  const { t } = useTranslation();
  const { offReason } = useUserLocation();
  const isEmpty = area.trim() === '';

  return (
    <Section variant="heading" title={t('routes.plan.area')}>
      <TextField
        label={t('routes.plan.areaLabel')}
        isLabelHidden
        icon="location-outline"
        placeholder={t('routes.plan.areaLabel')}
        value={area}
        error={error}
        maxLength={TEXT_LIMITS.search}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={onChange}
      />
      <ChipStrip>
        <Chip
          icon="navigate-outline"
          label={anchorLabel ?? t(offReason ? 'routes.plan.anywhere' : 'assistant.criteria.nearby')}
          isSelected={isEmpty}
          onPress={() => onChange('')}
        />
        {SUGGESTED_AREAS.map((name) => (
          <Chip key={name} label={name} isSelected={area === name} onPress={() => onChange(name)} />
        ))}
      </ChipStrip>
      {isEmpty && !anchorLabel && offReason && <LocationOffBanner offReason={offReason} />}
    </Section>
  );
}
