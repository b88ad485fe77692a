import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useSyncClient } from '../../context/services';
import { getInspectionDrafts, InspectionDrafts, type DraftsByKey } from '../../store/inspectionDrafts';
import { useAsyncValue } from '../useAsyncValue';

type DraftState = { drafts: InspectionDrafts; draftsByKey: DraftsByKey; isLoading: boolean };

export function useInspectionDrafts(): DraftState {
  const drafts = getInspectionDrafts(useSyncClient().memberStorage);
  const { isLoading } = useAsyncValue(useCallback(() => drafts.readStorage(), [drafts]));
  return { drafts, draftsByKey: useStore(drafts.store), isLoading };
}
