import { useRef, useState } from 'react';

import { useToast } from '../context/toast';
import { describeError } from '../services/describeError';

type Action<Parameters extends unknown[]> = {
  runAction(...parameters: Parameters): Promise<void>;
  isRunning: boolean;
};

/** Wraps a button's task: a second tap while it runs does nothing, and a failure is shown as a toast. */
export function useAction<Parameters extends unknown[]>(
  task: (...parameters: Parameters) => Promise<unknown>,
): Action<Parameters> {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...parameters);
    } catch (error) {
      showToast(describeError(error), 'error');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
