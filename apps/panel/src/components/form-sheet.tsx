import { Button, Stack, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormValues, SchemaForm } from '@/forms/use-schema-form';
import { useSave } from '@/hooks/use-save';

import classes from './form-sheet.module.css';
import { ErrorNotice } from './notice';
import { Sheet, type SheetProps } from './sheet';

interface FormSheetProps<Values extends FormValues, Body, Output> extends SheetProps {
  form: SchemaForm<Values, Body>;
  submitLabel?: string;
  successMessage?: string;
  isDestructive?: boolean;
  onSubmit(body: Body): Promise<Output>;
  onSaved?(output: Output): void;
}

/** Stays open after a refusal, and asks before closing with unsaved changes. */
export function FormSheet<Values extends FormValues, Body, Output>(
  props: FormSheetProps<Values, Body, Output>,
): ReactElement {
  const { t } = useTranslation();
  const {
    title,
    form,
    submitLabel = t('common.save'),
    successMessage = t('common.saved'),
    isDestructive,
    children,
  } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closeSheet(): void {
    form.deleteDraft();
    props.onClose();
  }

  const mutation = useSave({
    save: props.onSubmit,
    successMessage,
    onSuccess(output) {
      closeSheet();
      props.onSaved?.(output);
    },
  });

  return (
    <Sheet title={title} onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : closeSheet}>
      <form noValidate onSubmit={form.createSubmitHandler(mutation.mutate)}>
        <Stack>{children}</Stack>
        <Stack gap="sm" className={classes.footer}>
          {isConfirmingDiscard && (
            <>
              <Text role="alert" fw={500}>
                {t('common.discardQuestion')}
              </Text>
              <Button variant="danger" onClick={closeSheet}>
                {t('common.discard')}
              </Button>
              <Button variant="default" autoFocus onClick={() => setIsConfirmingDiscard(false)}>
                {t('common.keepEditing')}
              </Button>
            </>
          )}
          {!isConfirmingDiscard && (
            <>
              <ErrorNotice error={mutation.error} />
              <Button type="submit" variant={isDestructive ? 'danger' : 'filled'} loading={mutation.isPending}>
                {submitLabel}
              </Button>
            </>
          )}
        </Stack>
      </form>
    </Sheet>
  );
}
