import { makeStyles } from '@rneui/themed';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/lib/navigation';
import { MAX_PINNED_FONT_SCALE } from '@/theme/text-scale';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />;
}

/** A large title on a tab; a back button and a smaller title on any other screen. */
export function TitleBar({ title, actions }: { title: string; actions?: ReactNode }): ReactNode {
  const styles = useStyles();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Row gap="md" style={styles.header}>
      {!isTab && <BackButton />}
      <Text
        role="heading"
        variant={isTab ? 'display' : 'title'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}

        style={styles.title}
      >
        {title}
      </Text>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  title: { flex: 1 },
}));
