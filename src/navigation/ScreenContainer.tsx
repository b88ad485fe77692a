import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { Column } from '../components/ui/Layout';

export type ScreenContainerProps = {
  /** The screen takes keyboard focus when it opens and when `focusKey` changes. With null, the list pane does. */
  focusKey: string | null;
  children: ReactNode;
};

export const STACK_PRESENTATION: NativeStackNavigationOptions['presentation'] = 'card';

/** The native navigators hide inactive screens and move focus themselves. */
export function ScreenContainer({ children }: ScreenContainerProps): ReactNode {
  return <Column grow>{children}</Column>;
}
