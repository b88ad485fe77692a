import { InteractionManager } from 'react-native';

const TASK_BATCH_DEADLINE_MS = 16;

/**
 * FlatList renders further rows in InteractionManager tasks. Without a deadline these wait for
 * requestIdleCallback, which Chromium can withhold after input until the page next paints.
 */
export function configureListScheduling(): void {
  InteractionManager.setDeadline(TASK_BATCH_DEADLINE_MS);
}
