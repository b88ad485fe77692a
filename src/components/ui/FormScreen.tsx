import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen, type ScreenProps } from './Screen';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import { DISCARD_CONFIRMATION, useConfirmation } from '../../context/confirmation';
import { FormSubmitContext } from '../../context/formSubmit';

type Props = SubmitButtonProps & Pick<ScreenProps, 'title' | 'subtitle' | 'headerActions' | 'children'>;

/** A screen around a form. Leaving it with unsaved input asks first. */
export function FormScreen({ title, subtitle, headerActions, children, ...submitProps }: Props): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { isDirty, isSubmitRunning } = submitProps.form;

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSubmitRunning() || (await requestConfirmation(DISCARD_CONFIRMATION)))
      navigation.dispatch(data.action);
  });

  return (
    <Screen
      isNarrow
      title={title}
      subtitle={subtitle}
      headerActions={headerActions}
      footer={<SubmitButton {...submitProps} />}
    >
      <FormSubmitContext value={submitProps.form.submitOnDesktop}>{children}</FormSubmitContext>
    </Screen>
  );
}
