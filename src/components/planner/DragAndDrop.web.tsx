import { useState, type CSSProperties, type DragEvent, type ReactNode } from 'react';

import type { DraggableProps, DropTargetProps } from './dragProps';
import { useTheme } from '../../context/theme';
import { radius } from '../../theme/tokens';

const DATA_TYPE = 'application/x-tappet-planner-item';
const COLUMN_STYLE: CSSProperties = { display: 'flex', flexDirection: 'column' };

export function Draggable({ item, children }: DraggableProps): ReactNode {
  return (
    <div
      draggable
      data-record-id={item.workOrderId}
      style={COLUMN_STYLE}
      onDragStart={(event) => event.dataTransfer.setData(DATA_TYPE, JSON.stringify(item))}
    >
      {children}
    </div>
  );
}

export function DropTarget({ onDrop, children }: DropTargetProps): ReactNode {
  const { colors } = useTheme();
  const [isHovered, setIsHovered] = useState(false);

  function acceptDrag(event: DragEvent): void {
    if (!event.dataTransfer.types.includes(DATA_TYPE)) return;
    event.preventDefault();
    setIsHovered(true);
  }

  function completeDrop(event: DragEvent): void {
    setIsHovered(false);
    onDrop(JSON.parse(event.dataTransfer.getData(DATA_TYPE)));
  }

  const outline = isHovered ? `2px solid ${colors.primary}` : undefined;
  return (
    <div
      style={{ ...COLUMN_STYLE, flexGrow: 1, borderRadius: radius.small, outline }}
      onDragEnter={acceptDrag}
      onDragOver={acceptDrag}
      onDragLeave={() => setIsHovered(false)}
      onDrop={completeDrop}
    >
      {children}
    </div>
  );
}
