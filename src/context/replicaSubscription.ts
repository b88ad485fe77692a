import { createContext } from 'react';

import type { Subscribe } from '../types/subscriptions';

/** Reports replica changes to the components of one screen. Null outside a screen. */
export const ReplicaSubscriptionContext = createContext<Subscribe | null>(null);
