import { Children, Fragment, isValidElement, memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/theme';

export const Divider = memo(function Divider(): ReactNode {
  return <View style={useStyles().line} />;
});

/** Stacks its children with a divider between each pair. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({ line: { height: 1, backgroundColor: colors.border } }));
