import type { RecordDraft } from './recordDraft';
import type { CollectionName, MutationType, PayloadOf } from '../types/api';

export type RecordReference = { collection: CollectionName; id: string };

export type MutationContext = { mutationId: string; occurredAt: string; userId: string; orgId: string };

/** The device's half of a mutation type. The server's handler is the authority. */
export type MutationDefinition<Payload> = {
  /** The record that shows this mutation's pending badge and conflict. */
  getTarget(payload: Payload): RecordReference;
  /** Predicts the server's effect. It must change nothing when the records already contain that effect. */
  applyEffect(draft: RecordDraft, payload: Payload, context: MutationContext): void;
  /** Describes the change in the user's words, from the records as they were before it. */
  describeChange(payload: Payload, draft: RecordDraft): string;
  /** A later mutation whose payload contains one of these ids depends on this one. */
  getCreatedIds?(payload: Payload): string[];
  /** This mutation depends on earlier pending mutations of its target whose type starts with one of these. */
  dependencyTypePrefixes?: string[];
};

/** The definitions of every mutation type that starts with `Prefix`. */
export type MutationDefinitions<Prefix extends string = ''> = {
  [Type in Extract<MutationType, `${Prefix}${string}`>]: MutationDefinition<PayloadOf<Type>>;
};

/** The sync fields of a record that the server has not stored yet. */
export const UNSYNCED_RECORD_FIELDS = { changeSequence: 0, isHistory: false };
