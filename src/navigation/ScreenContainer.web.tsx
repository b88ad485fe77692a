import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';

import type { ScreenContainerProps } from './ScreenContainer';

/** A screen beneath a "card" gets `display: none`, where a list measures 0 and loses its scroll offset. */
export const STACK_PRESENTATION: NativeStackNavigationOptions['presentation'] = 'transparentModal';

const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 'none',
};

/** Removes an inactive screen from view and from the tab order, and keeps its layout. */
export function ScreenContainer({ focusKey, children }: ScreenContainerProps): ReactNode {
  const isActive = useIsFocused();
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!isActive || focusKey === null) return;
    const keyboardTarget = document.querySelector(':focus-visible');
    if (keyboardTarget && !containerRef.current?.contains(keyboardTarget)) containerRef.current?.focus();
  }, [isActive, focusKey]);

  return (
    <div
      ref={containerRef}
      tabIndex={-1}
      style={{ ...CONTAINER_STYLE, visibility: isActive ? 'inherit' : 'hidden' }}
    >
      {children}
    </div>
  );
}
