import { useCallback, useEffect, useState } from 'react';

import { describeError } from '../services/describeError';

export type AsyncValue<Value> = {
  /** The last value that `loadValue` gave. It stays during a reload. */
  value: Value | undefined;
  errorMessage: string | null;
  isLoading: boolean;
  reloadValue(): void;
};

type Outcome<Value> = {
  loadValue: () => Promise<Value>;
  attempt: number;
  value?: Value;
  errorMessage?: string;
};

/** Runs `loadValue` on mount and whenever it changes, so pass a stable function. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [attempt, setAttempt] = useState(0);
  const [lastOutcome, setLastOutcome] = useState<Outcome<Value>>();

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setLastOutcome({ loadValue, attempt, value }),
      (error: unknown) =>
        isCurrent && setLastOutcome({ loadValue, attempt, errorMessage: describeError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attempt]);

  const reloadValue = useCallback(() => setAttempt((count) => count + 1), []);
  const outcome = lastOutcome?.loadValue === loadValue ? lastOutcome : undefined;
  const isLoading = outcome?.attempt !== attempt;
  return {
    value: outcome?.value,
    errorMessage: isLoading ? null : (outcome?.errorMessage ?? null),
    isLoading,
    reloadValue,
  };
}
