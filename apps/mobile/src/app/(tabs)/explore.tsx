import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExploreControls } from '@/components/explore/explore-controls';
import { ExploreList } from '@/components/explore/explore-list';
import { ExploreMap } from '@/components/explore/explore-map';
import { Chip, Screen } from '@/components/ui';
import { useDeviceServices } from '@/device/device-services';

export default function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDeviceServices();
  const [view, setView] = useState<'list' | 'map'>('list');
  const otherView = view === 'list' ? 'map' : 'list';

  return (
    <Screen
      title={t('common.tabs.explore')}
      headerActions={
        MapView && (
          <Chip
            icon={`${otherView}-outline`}
            label={t(`explore.view.${otherView}`)}
            onPress={() => setView(otherView)}
          />
        )
      }
    >
      <ExploreControls />
      {MapView && view === 'map' ? <ExploreMap MapView={MapView} /> : <ExploreList />}
    </Screen>
  );
}
