import { setStringAsync } from 'expo-clipboard';

import { useAction } from './useAction';
import { useToast } from '../context/toast';
import { UserFacingError } from '../services/describeError';

/** Returns a function that copies text to the clipboard and shows the outcome as a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const showToast = useToast();
  return useAction(async (text: string) => {
    if (!(await setStringAsync(text))) throw new UserFacingError('Could not copy. Select the text instead.');
    showToast('Copied');
  }).runAction;
}
