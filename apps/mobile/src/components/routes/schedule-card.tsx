import { scheduleRouteStops, type PlannedRoute } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Card, Icon, Row } from '@/components/ui';
import { getRouteStart, type RouteSchedule } from '@/lib/route-editing';

import { RouteSummary } from './route-summary';
import { ScheduleFields } from './schedule-fields';

interface ScheduleCardProps {
  route: PlannedRoute;
  onChange: (route: PlannedRoute) => void;
}

export function ScheduleCard({ route, onChange }: ScheduleCardProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const schedule = { date: route.date, start: getRouteStart(route.stops) };

  function changeSchedule({ date, start }: RouteSchedule): void {
    onChange({ date, stops: start === schedule.start ? route.stops : scheduleRouteStops(route.stops, start) });
  }

  return (
    <>
      <Card accessibilityHint={t('routes.schedule.title')} onPress={() => setIsSheetVisible(true)}>
        <Row>
          <RouteSummary route={route} />
          <Icon name="create-outline" size={22} color="accent" />
        </Row>
      </Card>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('routes.schedule.title')}
        footer={<Button label={t('routes.schedule.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <ScheduleFields schedule={schedule} onChange={changeSchedule} />
      </BottomSheet>
    </>
  );
}
