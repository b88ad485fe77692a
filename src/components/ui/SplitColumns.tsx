import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { useBreakpoint } from '../../hooks/useBreakpoint';

/** Two columns of cards on desktop, and one after the other on narrower screens. */
export function SplitColumns({ side, children }: { side: ReactNode; children: ReactNode }): ReactNode {
  const { isDesktop } = useBreakpoint();
  return (
    <Row gap="md" align={isDesktop ? 'flex-start' : 'stretch'} style={!isDesktop && styles.stacked}>
      <Column gap="md" style={isDesktop && styles.main}>
        {children}
      </Column>
      <Column gap="md" style={isDesktop && styles.side}>
        {side}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column' },
  main: { flex: 6 },
  side: { flex: 5 },
});
