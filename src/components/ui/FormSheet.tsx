import type { ReactNode } from 'react';

import { Sheet } from './Sheet';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { FormSubmitContext } from '../../context/formSubmit';

type Props = SubmitButtonProps & { title: string; onClose(): void; children: ReactNode };

/** A sheet around a form. Mount it only while it is open, so that each use starts from the initial values. */
export function FormSheet({ title, onClose, children, ...submitProps }: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedInput={submitProps.form.isDirty}
      footer={<SubmitButton {...submitProps} />}
    >
      <FormSubmitContext value={submitProps.form.submitOnDesktop}>{children}</FormSubmitContext>
    </Sheet>
  );
}
