import type { ReactNode } from 'react';

import type { DraggableProps, DropTargetProps } from './dragProps';

// On a touch screen a drag scrolls, and work is moved in the sheet that a tap opens.

export function Draggable({ children }: DraggableProps): ReactNode {
  return children;
}

export function DropTarget({ children }: DropTargetProps): ReactNode {
  return children;
}
