import { useTheme } from '@rneui/themed';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Wordmark } from '@/components/artwork/wordmark';
import { Column, ListGroup, ListRow, ScrollScreen, Section, Text } from '@/components/ui';
import { useAuthOptions } from '@/hooks/queries/use-auth-options';
import { OPENSTREETMAP_COPYRIGHT_URL, openUrl } from '@/lib/external-links';
import { openLegalDocument } from '@/lib/legal-documents';

const IBB_OPEN_DATA_URL = 'https://data.ibb.gov.tr';

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme().theme;
  const supportEmail = useAuthOptions().data?.supportEmail;

  return (
    <ScrollScreen title={t('profile.about.title')}>
      <Column align="center" style={{ paddingVertical: spacing.md }}>
        <Wordmark color={colors.text} />
        <Text variant="detail" color="textMuted">
          {t('profile.about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </Column>
      <ListGroup>
        {supportEmail !== undefined && (
          <ListRow
            icon="mail-outline"
            title={t('profile.about.support')}
            subtitle={supportEmail}
            onPress={() => openUrl(`mailto:${supportEmail}`)}
          />
        )}
        <ListRow
          icon="document-text-outline"
          title={t('profile.about.terms')}
          onPress={() => openLegalDocument('terms')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('profile.about.privacy')}
          onPress={() => openLegalDocument('privacy')}
        />
      </ListGroup>
      <Section variant="heading" title={t('profile.about.credits')}>
        <ListGroup>
          <ListRow
            icon="map-outline"
            title={t('profile.about.places.title')}
            subtitle={t('profile.about.places.subtitle')}
            onPress={() => openUrl(OPENSTREETMAP_COPYRIGHT_URL)}
          />
          <ListRow
            icon="bus-outline"
            title={t('profile.about.stops.title')}
            subtitle={t('profile.about.stops.subtitle')}
            onPress={() => openUrl(IBB_OPEN_DATA_URL)}
          />
          <ListRow
            icon="image-outline"
            title={t('profile.about.photos.title')}
            subtitle={t('profile.about.photos.subtitle')}
          />
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}
