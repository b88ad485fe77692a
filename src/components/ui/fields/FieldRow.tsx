import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../Layout';

/** Puts fields side by side where each has `minFieldWidth`, and stacks them otherwise. */
export function FieldRow({
  minFieldWidth = 240,
  children,
}: {
  minFieldWidth?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis: minFieldWidth }]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1 } });
