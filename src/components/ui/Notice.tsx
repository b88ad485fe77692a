import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/theme';
import type { IconName } from '../../theme/appearance';
import type { Tone } from '../../theme/palettes';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';

type Props = {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  onPress?(): void;
};

export function Notice({ tone, icon, title, message, onPress }: Props): ReactNode {
  const style = [styles.notice, { backgroundColor: useTheme().tones[tone].tint }];
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <AppText grow variant="small" tone={tone}>
        {title !== undefined && <AppText variant="label" tone={tone}>{`${title} `}</AppText>}
        {message}
      </AppText>
    </>
  );
  if (!onPress)
    return (
      <View accessible role={tone === 'red' ? 'alert' : undefined} style={style}>
        {content}
      </View>
    );
  return (
    <Touchable label={title ? `${title} ${message}` : message} onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" size={18} tone={tone} />
    </Touchable>
  );
}

export function ErrorNotice({ message }: { message: string | null | undefined }): ReactNode {
  return message ? <Notice tone="red" icon="alert-circle" message={message} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
});
