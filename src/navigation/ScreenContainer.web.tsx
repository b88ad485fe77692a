import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import {
  useEffect,
  useRef,
  type CSSProperties,
  type FocusEvent,
  type KeyboardEvent,
  type ReactNode,
} from 'react';

import type { ScreenContainerProps } from './ScreenContainer';

/** A screen beneath a "card" gets `display: none`, where a list measures 0 and loses its scroll offset. */
export const STACK_PRESENTATION: NativeStackNavigationOptions['presentation'] = 'transparentModal';

const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 'none',
  contain: 'strict',
};

// `visibility` is inherited, so changing it computes the style of every descendant again.
const INACTIVE_STYLE: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...CONTAINER_STYLE, contentVisibility: 'hidden' }
  : { ...CONTAINER_STYLE, visibility: 'hidden' };

const TABBABLE_SELECTOR = ':is(input, select, textarea, [tabindex="0"]):not(:disabled)';
const SELECTED_ROW_SELECTOR = '[aria-current="true"]';

/** Focus moves into `region` if it is lost or the keyboard left it elsewhere. After a click it stays. */
function shouldTakeFocus(region: HTMLElement): boolean {
  const { activeElement, body } = document;
  if (!activeElement || activeElement === body) return true;
  return activeElement.matches(':focus-visible') && !region.contains(activeElement);
}

/** Shift+Tab from the start of a record goes to its row in the list pane, instead of the last row. */
function focusSelectedRow(event: KeyboardEvent<HTMLElement>): void {
  const { key, shiftKey, target, currentTarget: container } = event;
  if (key !== 'Tab' || !shiftKey) return;
  if (target !== container && target !== container.querySelector(TABBABLE_SELECTOR)) return;
  const row = document.querySelector<HTMLElement>(SELECTED_ROW_SELECTOR);
  if (!row || container.contains(row)) return;
  event.preventDefault();
  row.focus();
}

/** Removes an inactive screen from view and from the tab order, keeps its layout, and manages its focus. */
export function ScreenContainer({ focusKey, children }: ScreenContainerProps): ReactNode {
  const isActive = useIsFocused();
  const containerRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const region = focusKey === null ? containerRef.current?.closest('main') : containerRef.current;
    if (!isActive || !region || !shouldTakeFocus(region)) return;
    if (focusKey !== null) lastFocusedRef.current?.focus({ preventScroll: true });
    if (!region.contains(document.activeElement)) region.focus();
  }, [isActive, focusKey]);

  function recordFocus({ target, currentTarget }: FocusEvent<HTMLElement>): void {
    // React also bubbles events from dialogs, which render outside the container.
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
  }

  return (
    <div
      ref={containerRef}
      data-screen
      tabIndex={isActive ? -1 : undefined}
      onFocus={recordFocus}
      onKeyDownCapture={focusSelectedRow}
      style={isActive ? CONTAINER_STYLE : INACTIVE_STYLE}
    >
      {children}
    </div>
  );
}
