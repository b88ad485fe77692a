import { useState, type ReactNode } from 'react';

import { createStylesHook } from '../../context/theme';
import { radius, TOUCH_TARGET } from '../../theme/tokens';
import { TextField } from '../ui/fields/TextField';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

const MAX_PROMPT_LENGTH = 2000;

type Props = { label: string; canSend: boolean; onSend(prompt: string): void };

/** The text stays in the field while it cannot be sent. */
export function PromptComposer({ label, canSend, onSend }: Props): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState('');
  const isDisabled = !canSend || text.trim() === '';

  function sendPrompt(): void {
    if (isDisabled) return;
    onSend(text.trim());
    setText('');
  }

  return (
    <Row gap="sm">
      <Column grow>
        <TextField
          label={label}
          isLabelHidden
          placeholder={label}
          value={text}
          onChange={setText}
          maxLength={MAX_PROMPT_LENGTH}
          returnKeyType="send"
          onSubmitEditing={sendPrompt}
        />
      </Column>
      <Touchable
        label="Send"
        disabled={isDisabled}
        onPress={sendPrompt}
        style={[styles.send, isDisabled && styles.disabled]}
      >
        <Icon name="arrow-up" size={24} color="onFill" />
      </Touchable>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  send: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryFill,
  },
  disabled: { opacity: 0.45 },
}));
