import { act, renderHook } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createElement } from 'react';

import { useCopyText } from './useCopyText';
import { ToastContext } from '../context/toast';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it.each([
  [true, ['Copied']],
  [false, ['Could not copy. Select the text instead.', 'error']],
])('when the clipboard answers %s, shows the toast %j', async (isCopied, expectedToast) => {
  const showToast = jest.fn();
  jest.mocked(setStringAsync).mockResolvedValue(isCopied);
  const { result } = renderHook(useCopyText, {
    wrapper: ({ children }) => createElement(ToastContext, { value: showToast }, children),
  });

  await act(() => result.current('ABCD-1234'));

  expect(showToast).toHaveBeenCalledWith(...expectedToast);
});
