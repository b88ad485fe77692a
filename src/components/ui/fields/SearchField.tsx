import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactNode {
  const { onChange } = props;
  const clearText = useCallback(() => onChange(''), [onChange]);
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={SEARCH_ICON}
      trailing={
        props.value !== '' && <IconButton icon="close-circle" label="Clear text" onPress={clearText} />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ icon: { marginLeft: 14, marginRight: -spacing.xs } });

const SEARCH_ICON = (
  <View style={styles.icon}>
    <Icon name="search" />
  </View>
);
