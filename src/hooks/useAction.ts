import { useRef, useState } from 'react';

import { useToast } from '../context/toast';
import { describeError } from '../services/describeError';

type Action<Parameters extends unknown[]> = {
  runAction(...parameters: Parameters): Promise<void>;
  isRunning: boolean;
};

/** Wraps a control's task: a second tap while it runs does nothing, and a failure is shown as a toast. */
export function useGuardedTask<Parameters extends unknown[]>(
  task: (...parameters: Parameters) => Promise<unknown>,
): (...parameters: Parameters) => Promise<void> {
  const showToast = useToast();
  const isRunningRef = useRef(false);
  return async (...parameters) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await task(...parameters);
    } catch (error) {
      showToast(describeError(error), 'error');
    } finally {
      isRunningRef.current = false;
    }
  };
}

/** Like useGuardedTask, for a control that shows when its task is running. */
export function useAction<Parameters extends unknown[]>(
  task: (...parameters: Parameters) => Promise<unknown>,
): Action<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  const runAction = useGuardedTask(async (...parameters: Parameters) => {
    setIsRunning(true);
    try {
      await task(...parameters);
    } finally {
      setIsRunning(false);
    }
  });
  return { runAction, isRunning };
}
