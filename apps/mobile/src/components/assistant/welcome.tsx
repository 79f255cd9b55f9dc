import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skyline } from '@/components/artwork/skyline';
import { Column, ListGroup, ListRow, SectionHeader } from '@/components/ui';

const EXAMPLES = [
  { key: 'work', icon: 'cafe-outline' },
  { key: 'dinner', icon: 'restaurant-outline' },
  { key: 'nearby', icon: 'navigate-outline' },
  { key: 'day', icon: 'map-outline' },
] as const;

export function Welcome({ message, onSend }: { message: string; onSend: (text: string) => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Column gap="md">
      <View style={styles.artwork}>
        <Skyline isCropped />
      </View>
      <SectionHeader title={t('assistant.welcome.title')} subtitle={message} />
      <ListGroup>
        {EXAMPLES.map(({ key, icon }) => {
          const text = t(`assistant.examples.${key}`);
          return <ListRow key={key} icon={icon} title={text} onPress={() => onSend(text)} />;
        })}
      </ListGroup>
    </Column>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  artwork: { aspectRatio: 1.9, overflow: 'hidden', borderRadius: radius.cover },
}));
