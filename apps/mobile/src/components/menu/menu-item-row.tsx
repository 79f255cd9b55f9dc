import { makeStyles } from '@rneui/themed';
import type { MenuItem } from '@semt/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, Row, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { useVocabulary } from '@/i18n/use-locale';

function AllergenBadges({ allergens }: Pick<MenuItem, 'allergens'>): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();

  if (allergens === null) {
    return <Badge tone="error" icon="help-circle-outline" label={t('menu.notDeclared')} />;
  }
  if (allergens.length === 0) {
    return <Badge label={t('menu.noneDeclared')} />;
  }
  return allergens.map((allergen) => <Badge key={allergen} tone="warning" label={vocabulary.allergen[allergen]} />);
}

export const MenuItemRow = memo(function MenuItemRow({ item }: { item: MenuItem }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  return (
    <Column accessible gap="xs" style={styles.item}>
      <Row gap="md" align="flex-start" justify="space-between">
        <Text variant="bodyStrong">{item.name}</Text>
        <Text variant="heading" style={styles.price}>
          {formatPrice(item.priceTRY)}
        </Text>
      </Row>
      {item.description !== null && (
        <Text variant="detail" color="textMuted">
          {item.description}
        </Text>
      )}
      <Row wrap gap="xs">
        <Text variant="caption" color="textMuted">
          {t('menu.allergens')}:
        </Text>
        <AllergenBadges allergens={item.allergens} />
      </Row>
    </Column>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  item: { paddingBottom: spacing.md, borderBottomWidth: 1, borderColor: colors.divider },
  price: { flexShrink: 0 },
}));
