import type { AccessibilityActionEvent } from 'react-native';

/** Lets a screen reader step a slider. `onStep` receives 1 or -1. */
export function getSliderStepProps(onStep: (direction: number) => void): object {
  return {
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
