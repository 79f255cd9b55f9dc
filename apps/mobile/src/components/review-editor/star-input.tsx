import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STAR_VALUES } from '@/components/reviews/star-row';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';

interface StarInputProps {
  /** 0 for no choice. */
  stars: number;
  error: string | undefined;
  onChange: (stars: number) => void;
}

export function StarInput({ stars, error, onChange }: StarInputProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const selectedValue = STAR_VALUES.find((starValue) => starValue === stars);

  return (
    <Column gap="xs" align="center">
      <Row gap="xs" role="radiogroup" aria-label={t('reviewEditor.stars.prompt')}>
        {STAR_VALUES.map((starValue) => (
          <Touchable
            key={starValue}
            role="radio"
            aria-label={t('reviews.stars', { count: starValue })}
            aria-checked={starValue === stars}
            style={styles.star}
            onPress={() => onChange(starValue)}
          >
            <Icon
              name={starValue <= stars ? 'star' : 'star-outline'}
              size={42}
              color={starValue <= stars ? 'primaryDark' : 'outline'}
            />
          </Touchable>
        ))}
      </Row>
      <Text variant="bodyStrong" color={error ? 'error' : 'textMuted'} align="center">
        {error ?? t(selectedValue ? `reviewEditor.stars.rating${selectedValue}` : 'reviewEditor.stars.prompt')}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  star: { padding: spacing.xs },
}));
