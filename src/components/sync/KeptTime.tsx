import { useState, type ReactNode } from 'react';
import { v5 as deriveUuid } from 'uuid';

import { deriveTimeEntries } from '../../domain/workOrders/timeEntries';
import { useCurrentMember } from '../../hooks/organisation/useOrganisation';
import { useLoggedMinutes } from '../../hooks/workOrders/useLoggedMinutes';
import type { Mutation, WorkOrder } from '../../types/api';
import { formatMinutes } from '../../utils/duration';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { AddTimeSheet } from '../workOrders/AddTimeSheet';

const ENTRY_ID_NAMESPACE = '0d7e54b2-3c1a-4f68-9b27-6a5c8e1f4d93';

type Props = { workOrder: WorkOrder; mutations: Mutation[] };

/** The time of a rejected timer. A closed work order still accepts it as a manual entry. */
export function KeptTime({ workOrder, mutations }: Props): ReactNode {
  const { userId } = useCurrentMember();
  const entries = deriveTimeEntries(mutations, userId);
  const minutes = useLoggedMinutes(entries);
  const [isOpen, setIsOpen] = useState(false);
  if (!entries[0] || minutes === 0) return null;
  // A retry changes the mutation ids but not the times, so this id prevents adding the time twice.
  const id = deriveUuid(`${userId}/${entries[0].startedAt}`, ENTRY_ID_NAMESPACE);
  return (
    <Row>
      {workOrder.timeEntries.some((entry) => entry.id === id) ? (
        <Badge label="Your time is saved" tone="green" icon="checkmark" />
      ) : (
        <Button
          variant="link"
          icon="time-outline"
          label={`Keep your time (${formatMinutes(minutes)})`}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <AddTimeSheet
          workOrder={workOrder}
          suggestedEntry={{ id, minutes }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}
