import { startTransition, useOptimistic, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** Shows typed text at once, and lets the results render after it, where a further keystroke interrupts them. */
export function SearchField({ value, onChange, ...props }: TextFieldProps): ReactNode {
  const [text, setText] = useOptimistic(value);

  function changeText(nextText: string): void {
    startTransition(() => {
      setText(nextText);
      onChange(nextText);
    });
  }

  return (
    <TextField
      isLabelHidden
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={
        <View style={styles.icon}>
          <Icon name="search" />
        </View>
      }
      trailing={
        text !== '' && <IconButton icon="close-circle" label="Clear text" onPress={() => changeText('')} />
      }
      {...props}
      value={text}
      onChange={changeText}
    />
  );
}

const styles = StyleSheet.create({ icon: { marginLeft: 14, marginRight: -spacing.xs } });
