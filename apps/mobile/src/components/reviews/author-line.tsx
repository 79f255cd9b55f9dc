import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Icon, Row, Text } from '@/components/ui';

const AVATAR_SIZE = 40;

/** `name` is null when the user has none, or the server withholds it. */
export function AuthorLine({ name, detail }: { name: string | null; detail: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [initial] = name ?? '';

  return (
    <Row style={styles.line}>
      <View aria-hidden style={styles.avatar}>
        {initial ? (
          <Text variant="heading" color="onPrimary" allowFontScaling={false}>
            {initial}
          </Text>
        ) : (
          <Icon name="person" color="onPrimary" />
        )}
      </View>
      <Column gap="xxs" flex={1}>
        <Text variant="bodyStrong">{name ?? t('reviews.anonymousAuthor')}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  line: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryLight,
  },
}));
