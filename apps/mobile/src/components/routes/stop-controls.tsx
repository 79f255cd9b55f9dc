import { ROUTE_LIMITS, type RouteStop } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceText } from '@/components/places/use-place-text';
import { ListGroup, ListRow, Stepper } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { openDirections } from '@/lib/external-links';
import { moveStop, removeStop, setStayMinutes } from '@/lib/route-editing';

const STAY_STEP_MINUTES = 15;

export interface StopListProps {
  stops: RouteStop[];
  /** With `undoMessage`, a toast offers to undo the change. */
  onChange: (stops: RouteStop[], undoMessage?: string) => void;
}

export interface StopProps extends StopListProps {
  stop: RouteStop;
  index: number;
}

export function StopControls({ stops, stop, index, onChange }: StopProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const name = usePlaceText().formatName(stop.place);
  const moveBy = (offset: number): void => onChange(moveStop(stops, index, index + offset));

  return (
    <ListGroup>
      <Stepper
        label={t('routes.stop.stay', { duration: formatDuration(stop.minutes) })}
        decreaseLabel={t('routes.stop.shorter')}
        increaseLabel={t('routes.stop.longer')}
        value={stop.minutes / STAY_STEP_MINUTES}
        min={1}
        max={ROUTE_LIMITS.maxMinutes / STAY_STEP_MINUTES}
        onChange={(stepCount) => onChange(setStayMinutes(stops, index, Math.round(stepCount * STAY_STEP_MINUTES)))}
      />
      <ListRow icon="navigate-outline" title={t('place.directions')} onPress={() => openDirections(stop.place)} />
      {index > 0 && (
        <ListRow icon="arrow-up" title={t('routes.stop.moveUp')} trailing={false} onPress={() => moveBy(-1)} />
      )}
      {index < stops.length - 1 && (
        <ListRow icon="arrow-down" title={t('routes.stop.moveDown')} trailing={false} onPress={() => moveBy(1)} />
      )}
      <ListRow
        icon="trash-outline"
        title={t('routes.stop.remove')}
        trailing={false}
        isDestructive
        onPress={() => onChange(removeStop(stops, index), t('routes.stop.removed', { name }))}
      />
    </ListGroup>
  );
}
