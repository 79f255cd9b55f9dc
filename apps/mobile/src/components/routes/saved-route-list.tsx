import { makeStyles } from '@rneui/themed';
import type { SavedRoute } from '@semt/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceCover } from '@/components/places/place-cover';
import { usePlaceText } from '@/components/places/use-place-text';
import { Card, CardSkeletons, EmptyState, Icon, IconButton, PagedList, Row, Screen, Text } from '@/components/ui';
import { useSavedRoutes } from '@/hooks/queries/use-routes';
import { getSavedRoutePath, openPlanner } from '@/lib/route-navigation';

import { DraftChip } from './draft-chip';
import { RouteStatus } from './route-status';
import { RouteSummary } from './route-summary';

function SavedRouteCard({ route }: { route: SavedRoute }): ReactNode {
  const styles = useStyles();
  const { formatName } = usePlaceText();

  return (
    <Card onPress={() => router.navigate(getSavedRoutePath(route.id))}>
      <Row gap="xxs" style={styles.covers}>
        {route.stops.map(({ place }, index) => (
          <PlaceCover key={index} place={place} style={styles.cover} />
        ))}
      </Row>
      <Row>
        <RouteSummary route={route} />
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      <Text variant="detail" numberOfLines={2}>
        {route.stops.map(({ place }) => formatName(place)).join(' › ')}
      </Text>
      <RouteStatus route={route} />
    </Card>
  );
}

export function SavedRouteList(): ReactNode {
  const { t } = useTranslation();
  const planAction = { label: t('routes.plan.title'), onPress: openPlanner };

  return (
    <Screen title={t('routes.saved.title')} headerActions={<IconButton icon="add" {...planAction} />}>
      <PagedList
        query={useSavedRoutes()}
        renderItem={({ item }) => <SavedRouteCard route={item} />}
        header={<DraftChip />}
        skeleton={<CardSkeletons heights={[200, 200, 200]} />}
        errorTitle={t('routes.saved.errorTitle')}
        empty={
          <EmptyState
            icon="map-outline"
            title={t('routes.saved.emptyTitle')}
            message={t('routes.saved.emptyMessage')}
            action={planAction}
          />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  covers: { overflow: 'hidden', borderRadius: radius.card },
  cover: { flex: 1, height: 88, borderRadius: 0 },
}));
