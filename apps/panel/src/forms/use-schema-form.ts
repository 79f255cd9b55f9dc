import { useForm, type FormErrors, type UseFormReturnType } from '@mantine/form';
import { useState, type SubmitEventHandler } from 'react';
import type { z } from 'zod';

import { drafts } from './drafts';
import { translateIssue } from './translate-issue';

export type FormValues = Record<string, unknown>;

interface SchemaFormOptions<Values, Body> {
  schema: z.ZodType<Body>;
  /** Read once, so that a background refetch never replaces typed text. */
  initialValues: Values;
  /** Converts the fields to the schema's input. */
  convertValues?(values: Values): FormValues;
  /** Submits only the changed fields, so that a colleague's edit of the others stays. */
  isPartial?: boolean;
  draftKey?: string;
}

export type SchemaForm<Values extends FormValues, Body> = Pick<
  UseFormReturnType<Values>,
  'values' | 'errors' | 'getInputProps' | 'setFieldValue' | 'clearFieldError' | 'reset'
> & {
  isDirty: boolean;
  createSubmitHandler(onValid: (body: Body) => void): SubmitEventHandler<HTMLFormElement>;
  deleteDraft(): void;
};

function focusFirstError(errors: FormErrors): void {
  const selectors = Object.keys(errors).map((path) => `[data-path="${path}"]`);
  document.querySelector<HTMLElement>(selectors.join())?.focus();
}

/** A form that is validated by the schema with which the server parses the request. */
export function useSchemaForm<Values extends FormValues, Body>(
  options: SchemaFormOptions<Values, Body>,
): SchemaForm<Values, Body> {
  const { schema, convertValues, isPartial, draftKey = '' } = options;
  const [initialValues] = useState(options.initialValues);

  function pickChangedFields(values: Values, source: FormValues = values): FormValues {
    const isChanged = (name: string): boolean => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]);
    return Object.fromEntries(Object.entries(source).filter(([name]) => isChanged(name)));
  }

  function buildInput(values: Values): FormValues {
    const input = convertValues?.(values) ?? values;
    return isPartial ? pickChangedFields(values, input) : input;
  }

  function validateValues(values: Values): FormErrors {
    const issues = schema.safeParse(buildInput(values)).error?.issues ?? [];
    return Object.fromEntries(
      issues.map((issue) => [issue.path.join('.'), translateIssue(issue, values[String(issue.path[0])])]),
    );
  }

  const form = useForm<Values>({
    initialValues: { ...initialValues, ...drafts.get(draftKey) },
    validate: validateValues,
    onValuesChange: (values) => draftKey && drafts.set(draftKey, pickChangedFields(values)),
  });

  return {
    ...form,
    isDirty: Object.keys(pickChangedFields(form.values)).length > 0,
    createSubmitHandler: (onValid) =>
      form.onSubmit((values) => onValid(schema.parse(buildInput(values))), focusFirstError),
    deleteDraft: () => drafts.delete(draftKey),
  };
}
