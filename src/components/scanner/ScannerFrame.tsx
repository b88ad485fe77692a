import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ManualCodeSheet } from './ManualCodeSheet';
import { createStylesHook } from '../../context/theme';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';

const MAX_CONTENT_WIDTH = 420;
const MANUAL_ENTRY_LABEL = 'Type the asset code';

type Props = {
  background?: ReactNode;
  headerAction?: ReactNode;
  /** Receives a typed code that belongs to an asset. */
  onEnterCode(code: string): void;
  children: ReactNode;
};

/** The scanner's dark frame. Manual entry is part of it, so that every state offers it. */
export function ScannerFrame({ background, headerAction, onEnterCode, children }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isTyping, setIsTyping] = useState(false);
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {background}
      <Row style={[styles.bar, { paddingTop: insets.top + spacing.lg }]}>
        <IconButton isOnFill icon="close" label="Close scanner" onPress={navigation.goBack} />
        <AppText grow variant="heading" color="onFill" align="center" role="heading" aria-level={1}>
          Scan an asset
        </AppText>
        <View style={styles.headerAction}>{headerAction}</View>
      </Row>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <Row justify="center" style={[styles.bar, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Touchable label={MANUAL_ENTRY_LABEL} onPress={() => setIsTyping(true)} style={styles.manualEntry}>
          <Icon name="keypad" color="onFill" />
          <AppText variant="bodyStrong" color="onFill">
            {MANUAL_ENTRY_LABEL}
          </AppText>
        </Touchable>
      </Row>
      {isTyping && <ManualCodeSheet onEnterCode={onEnterCode} onClose={() => setIsTyping(false)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  bar: { padding: spacing.lg, backgroundColor: colors.viewerBackground },
  headerAction: { width: TOUCH_TARGET },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  manualEntry: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: TOUCH_TARGET + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.onFillOverlay,
  },
}));
