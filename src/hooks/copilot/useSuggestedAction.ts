import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useOpenSource } from './useOpenSource';
import { useConfirmation } from '../../context/confirmation';
import { planAction } from '../../domain/copilot/actionPlans';
import { getErrorMessage } from '../../domain/errorMessages';
import type { SuggestedAction } from '../../types/copilot';
import { generateId } from '../../utils/ids';
import { useReplicaState } from '../records/useRecords';
import { useSaveMutations } from '../sync/useSaveMutations';
import { useAction } from '../useAction';

type ActionState = {
  runAction(): Promise<void>;
  /** The id of the record that the action created, once it is saved. */
  createdId: string | null;
  /** Why the server rejected the mutation, if it did. */
  rejectionMessage: string | null;
};

export function useSuggestedAction(action: SuggestedAction): ActionState {
  const navigation = useNavigation();
  const openSource = useOpenSource();
  const requestConfirmation = useConfirmation();
  const saveMutations = useSaveMutations();
  const [createdId, setCreatedId] = useState<string | null>(null);
  const rejection = useReplicaState(
    ({ queue }) =>
      queue.find(({ mutation: { payload } }) => 'id' in payload && payload.id === createdId)?.error,
  );

  const { runAction } = useAction(async () => {
    if (action.kind === 'open_source') return openSource(action.payload);
    if (action.kind === 'schedule_check') return navigation.navigate('NewSchedule', action.payload);
    const id = generateId();
    const { confirmation, mutation } = planAction(action, id);
    if (!(await requestConfirmation(confirmation))) return;
    await saveMutations(mutation);
    setCreatedId(id);
  });
  return { runAction, createdId, rejectionMessage: rejection ? getErrorMessage(rejection) : null };
}
