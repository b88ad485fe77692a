import { useFormik, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { Schema } from 'yup';

import { ApiError } from '../services/apiError';
import { describeError } from '../services/describeError';

/** The props that connect a field component to a form. */
export type FieldBinding<Value> = {
  value: Value;
  onChange(value: Value): void;
  error?: string;
  /** Each increase scrolls a field with an error into view again. */
  submitCount?: number;
};

export type FormStatus = {
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last submission failed, unless the error belongs to a field. */
  submitError: string | null;
  /** Like `isSubmitting`, but current before the next render. */
  isSubmitRunning(): boolean;
  submitForm(): Promise<void>;
  /** Enter submits on desktop, while a phone's return key only closes the keyboard. */
  submitOnDesktop(): void;
};

export type Form<Values> = FormStatus & {
  values: Values;
  bindField<Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]>;
  setValues(values: Partial<Values>): void;
  resetForm(values?: Values): void;
};

type FormOptions<Values> = {
  initialValues: Values;
  schema?: Schema;
  /** The field under which each API error code is shown. */
  errorFields?: Record<string, keyof Values & string>;
  onSubmit(values: Values): Promise<void>;
};

export function useForm<Values extends FormikValues>({
  initialValues,
  schema,
  errorFields,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const [submitError, setSubmitError] = useState<string | null>(null);
  // A ref, because two taps can arrive before the first one's state is rendered.
  const isSubmitRunningRef = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validationSchema: schema,
    async onSubmit(values, { setFieldError }) {
      try {
        await onSubmit(values);
      } catch (error) {
        const fieldName = error instanceof ApiError ? errorFields?.[error.body.code] : undefined;
        if (fieldName) setFieldError(fieldName, describeError(error));
        else setSubmitError(describeError(error));
      }
    },
  });
  const { values, submitCount } = formik;
  const shouldValidate = submitCount > 0;

  async function submitForm(): Promise<void> {
    if (isSubmitRunningRef.current) return;
    isSubmitRunningRef.current = true;
    setSubmitError(null);
    try {
      await formik.submitForm();
    } finally {
      isSubmitRunningRef.current = false;
    }
  }

  return {
    values,
    submitError,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    isSubmitRunning: () => isSubmitRunningRef.current,
    bindField: (name) => ({
      value: values[name],
      onChange: (value) => void formik.setFieldValue(name, value, shouldValidate),
      error: findFirstMessage(formik.errors[name]),
      submitCount,
    }),
    setValues: (changedValues) => void formik.setValues({ ...values, ...changedValues }, shouldValidate),
    resetForm: (nextValues) => formik.resetForm({ values: nextValues }),
    submitForm,
    submitOnDesktop() {
      if (Platform.OS === 'web') void submitForm();
    },
  };
}

/** Formik nests the errors of array and object fields. */
function findFirstMessage(error: unknown): string | undefined {
  if (typeof error === 'string') return error;
  return Object.values(error ?? {})
    .map(findFirstMessage)
    .find(Boolean);
}
