import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { spacing } from '../../theme/tokens';

const RevealContext = createContext<((target: View) => void) | null>(null);

/** Returns a ref whose view is scrolled into view each time `requestCount` changes to a non-zero value. */
export function useRevealRef(requestCount: number): RefObject<View | null> {
  const ref = useRef<View>(null);
  const revealView = useContext(RevealContext);
  useEffect(() => {
    if (requestCount > 0 && ref.current) revealView?.(ref.current);
  }, [requestCount, revealView]);
  return ref;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** A scroll view for forms. When several descendants ask to be revealed together, the topmost one wins. */
export function RevealScrollView({ children, contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const requestedViews = useRef<View[]>([]);

  const revealView = useCallback((target: View) => {
    requestedViews.current.push(target);
    requestAnimationFrame(async () => {
      const views = requestedViews.current.splice(0);
      const content = contentRef.current;
      if (!content || views.length === 0) return;
      const offsets = await Promise.all(views.map((view) => measureTop(view, content)));
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - spacing.xl) });
    });
  }, []);

  return (
    <RevealContext value={revealView}>
      <ScrollView
        {...props}
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View ref={contentRef} collapsable={false} style={[styles.grow, contentContainerStyle]}>
          {children}
        </View>
      </ScrollView>
    </RevealContext>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
