import { Chip, Textarea, TextInput } from '@mantine/core';
import { menuItemInputSchema, type MenuItem } from '@semt/domain';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/chip-field';
import { FormSheet } from '@/components/form-sheet';
import { parseNumber } from '@/forms/parse-numbers';
import { useSchemaForm } from '@/forms/use-schema-form';
import { formatAmount } from '@/i18n/formatters';

import { addMenuItem, getItemKey, updateMenuItem } from './menu-edits';

interface MenuItemSheetProps {
  placeId: string;
  /** Absent for a new item. */
  item?: MenuItem;
  categories: string[];
  onClose(): void;
}

export function MenuItemSheet({ placeId, item, categories, onClose }: MenuItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const categoryListId = useId();
  const form = useSchemaForm({
    schema: menuItemInputSchema,
    draftKey: `menuItem:${placeId}:${item ? getItemKey(item) : 'new'}`,
    initialValues: {
      name: item?.name ?? '',
      category: item?.category ?? '',
      priceTRY: item ? formatAmount(item.priceTRY, { useGrouping: false }) : '',
      description: item?.description ?? '',
      allergens: item?.allergens ?? null,
    },
    convertValues: (values) => ({ ...values, priceTRY: parseNumber(values.priceTRY, 2) }),
  });

  return (
    <FormSheet
      title={t(item ? 'menu.editItem' : 'menu.addItem')}
      form={form}
      onSubmit={(input) => (item ? updateMenuItem(placeId, item, input) : addMenuItem(placeId, input))}
      onClose={onClose}
    >
      <TextInput label={t('menu.columns.name')} {...form.getInputProps('name')} />
      <TextInput
        label={t('menu.columns.price')}
        inputMode="decimal"
        leftSection="₺"
        {...form.getInputProps('priceTRY')}
      />
      <TextInput label={t('menu.columns.category')} list={categoryListId} {...form.getInputProps('category')} />
      <datalist id={categoryListId}>
        {categories.map((category) => (
          <option key={category} value={category} />
        ))}
      </datalist>
      <Textarea label={t('menu.columns.description')} rows={2} {...form.getInputProps('description')} />
      <ChipField
        label={t('menu.columns.allergens')}
        description={t('menu.allergensHint')}
        optionLabels={t('vocabulary.allergen', { returnObjects: true })}
        value={form.values.allergens ?? []}
        // Clearing the last allergen does not declare the item free of them; only the chip below does.
        onChange={(allergens) => form.setFieldValue('allergens', allergens.length > 0 ? allergens : null)}
      >
        <Chip
          checked={form.values.allergens?.length === 0}
          onChange={(isChecked) => form.setFieldValue('allergens', isChecked ? [] : null)}
        >
          {t('menu.containsNone')}
        </Chip>
      </ChipField>
    </FormSheet>
  );
}
