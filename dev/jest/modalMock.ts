/** Adds iOS's `onDismiss` event to the preset's Modal mock. */
import type { ComponentClass } from 'react';
import type { ModalProps } from 'react-native';

jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal: ComponentClass<ModalProps> = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/Modal',
  ).default;

  class Modal extends PresetModal {
    override componentDidUpdate(previousProps: ModalProps): void {
      const isDismissed = previousProps.visible && !this.props.visible;
      if (isDismissed && process.env.EXPO_OS === 'ios') this.props.onDismiss?.();
    }
  }
  return { __esModule: true, default: Modal };
});
