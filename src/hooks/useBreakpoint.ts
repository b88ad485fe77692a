import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 768;
const DESKTOP_MIN_WIDTH = 1200;

export type Breakpoint = { isPhone: boolean; isDesktop: boolean };

/** A width that is neither phone nor desktop is a tablet. */
export function useBreakpoint(): Breakpoint {
  const { width } = useWindowDimensions();
  return { isPhone: width < TABLET_MIN_WIDTH, isDesktop: width >= DESKTOP_MIN_WIDTH };
}
