import { useState, type ReactNode } from 'react';

import { DividedList } from './Divider';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { IconName } from '../../theme/appearance';
import type { Tone } from '../../theme/palettes';

export type MenuAction = {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  /** Disables the action and replaces its description. */
  disabledReason?: string;
  onPress(): void;
};

type ActionSheetProps = { title: string; actions: MenuAction[]; onClose(): void };

/** Runs the chosen action after the sheet has left, so that it can open a dialog or a system picker. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  const [chosenAction, setChosenAction] = useState<MenuAction | null>(null);

  function runChosenAction(): void {
    onClose();
    chosenAction?.onPress();
  }

  return (
    <Sheet title={title} isVisible={chosenAction === null} onClose={onClose} onHidden={runChosenAction}>
      <DividedList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.disabledReason ?? action.description}
            icon={action.icon}
            tone={action.disabledReason ? 'grey' : (action.tone ?? 'blue')}
            onPress={action.disabledReason ? undefined : () => setChosenAction(action)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}

/** A "more" button that opens an ActionSheet. */
export function ActionMenu({ title, actions }: Omit<ActionSheetProps, 'onClose'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (actions.length === 0) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
