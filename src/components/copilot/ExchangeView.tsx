import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AnswerCard } from './AnswerCard';
import { createStylesHook, useTheme } from '../../context/theme';
import type { Exchange } from '../../hooks/copilot/useConversation';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { useRevealRef } from '../ui/RevealScrollView';

const PENDING_LABEL = 'Finding sources and actions…';

type Props = { exchange: Exchange; canRetry: boolean; onRetry(): void };

/** A question and its outcome. It scrolls into view when it is asked and again when it ends. */
export function ExchangeView({ exchange, canRetry, onRetry }: Props): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const revealRef = useRevealRef(exchange.status === 'pending' ? 1 : 2);
  return (
    <View ref={revealRef} collapsable={false} style={styles.exchange}>
      <View style={styles.prompt}>
        <AppText color="onFill">{exchange.prompt}</AppText>
      </View>
      <Column gap="sm" aria-live="polite">
        {exchange.status === 'pending' && (
          <Row gap="sm" accessible role="progressbar" aria-label={PENDING_LABEL}>
            <ActivityIndicator color={tones.violet.text} aria-hidden />
            <AppText variant="small" color="textSecondary">
              {PENDING_LABEL}
            </AppText>
          </Row>
        )}
        {exchange.status === 'done' && <AnswerCard request={exchange.request} />}
        {exchange.status === 'error' && (
          <>
            <ErrorNotice message={exchange.errorMessage} />
            <Row>
              <Button
                label="Retry"
                icon="refresh"
                variant="secondary"
                disabled={!canRetry}
                onPress={onRetry}
              />
            </Row>
          </>
        )}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  exchange: { gap: spacing.md },
  prompt: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryFill,
  },
}));
