import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Layout';
import { SheetFrame } from './SheetFrame';
import type { Confirmation, RequestConfirmation } from '../../context/confirmation';

type OpenDialog = Confirmation & { resolve(isConfirmed: boolean): void; isConfirmed?: boolean };

/** Owns one confirmation dialog. The caller renders `dialog`. */
export function useDialog(): { requestConfirmation: RequestConfirmation; dialog: ReactNode } {
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    // An open keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    return new Promise((resolve) => setOpenDialog({ ...confirmation, resolve }));
  }, []);
  if (!openDialog) return { requestConfirmation, dialog: null };

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    isConfirmed,
    resolve,
  } = openDialog;
  const setAnswer = (answer: boolean): void => setOpenDialog({ isConfirmed: answer, ...openDialog });
  const finishDialog = (): void => {
    setOpenDialog(null);
    resolve(isConfirmed === true);
  };
  const buttons = (
    <Row gap="sm" wrap>
      <Button grow variant="outline" label={cancelLabel} onPress={() => setAnswer(false)} />
      <Button
        grow
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => setAnswer(true)}
      />
    </Row>
  );
  const dialog = (
    <SheetFrame
      title={title}
      isVisible={isConfirmed === undefined}
      onClose={() => setAnswer(false)}
      onHidden={finishDialog}
      footer={buttons}
    >
      <AppText color="textSecondary">{message}</AppText>
    </SheetFrame>
  );
  return { requestConfirmation, dialog };
}
