import { AxiosError, type AxiosAdapter } from 'axios';

import { applyMutation, type MemberIdentity } from '../../src/domain/mutations';
import { RecordDraft } from '../../src/domain/recordDraft';
import { NO_IDS } from '../../src/domain/recordMaps';
import { listCollections, type RecordChanges, type RecordLists } from '../../src/store/recordChanges';
import type { CollectionName, ErrorBody, Mutation, Records, Schemas } from '../../src/types/api';

export type FakeRequest = { route: string; body: unknown; query: unknown };
type RequestHandler = (request: FakeRequest) => unknown;

/** Thrown by a handler to answer with an error. */
export class FakeErrorResponse extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields?: ErrorBody['fields'],
  ) {
    super(`Fake ${status} response with code ${code}`);
  }
}

/** An in-memory server behind an axios adapter. It accepts a mutation by applying the app's own prediction. */
export class FakeServer {
  readonly requests: FakeRequest[] = [];
  readonly appliedMutations: Mutation[] = [];
  readonly changeListeners = new Set<() => void>();
  readonly connectivityListeners = new Set<(isConnected: boolean) => void>();
  /** Returns the error with which to reject a mutation, or null to apply it. */
  getRejection: (mutation: Mutation) => Omit<ErrorBody, 'message'> | null = () => null;

  private readonly draft = new RecordDraft({ active: {}, history: {}, deletedIds: NO_IDS });
  private readonly handlers = new Map<string, RequestHandler>();
  private readonly rejectedIds = new Set<string>();
  private changeSequence = 1;
  private isOnline = true;

  constructor(private readonly identity: MemberIdentity) {
    this.handleRoute('GET /sync/pull', () => ({
      ...this.listAllRecords(),
      cursor: 'cursor',
      hasMore: false,
      hasAllActiveRecords: true,
      resetRequired: false,
    }));
    this.handleRoute('POST /sync/push', ({ body }) => {
      const results = (body as Schemas['PushRequest']).mutations.map((mutation) =>
        this.receiveMutation(mutation),
      );
      return { results, ...this.listAllRecords() };
    });
  }

  /** Sets the handler of a route such as "POST /invites". Its return value is the response body. */
  handleRoute(route: string, handler: RequestHandler): void {
    this.handlers.set(route, handler);
  }

  setRecords(records: Partial<Records>): void {
    for (const [collection, list] of listCollections(records as RecordLists)) {
      list.forEach((record) => this.draft.setRecord(collection, record));
    }
    this.signalChange();
  }

  deleteRecord(collection: CollectionName, id: string): void {
    this.draft.deleteRecord(collection, id);
    this.signalChange();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityListeners.forEach((listener) => listener(isOnline));
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const request = {
      route,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      query: config.params,
    };
    this.requests.push(request);
    if (!this.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      const handler = this.handlers.get(route);
      if (!handler) throw new FakeErrorResponse(404, 'not_found');
      return { ...response, data: await handler(request) };
    } catch (error) {
      if (!(error instanceof FakeErrorResponse)) throw error;
      const data = { error: { code: error.code, message: error.message, fields: error.fields } };
      throw new AxiosError(error.message, undefined, config, undefined, {
        ...response,
        status: error.status,
        data,
      });
    }
  };

  private signalChange(): void {
    this.changeSequence += 1;
    this.changeListeners.forEach((listener) => listener());
  }

  private receiveMutation(mutation: Mutation): Schemas['MutationResult'] {
    const hasRejectedDependency = mutation.dependsOn?.some((id) => this.rejectedIds.has(id));
    const rejection = hasRejectedDependency ? { code: 'dependency_rejected' } : this.getRejection(mutation);
    if (rejection) {
      this.rejectedIds.add(mutation.id);
      return { id: mutation.id, status: 'rejected', error: { message: rejection.code, ...rejection } };
    }
    this.appliedMutations.push(mutation);
    applyMutation(this.draft, mutation, this.identity);
    this.changeSequence += 1;
    return { id: mutation.id, status: 'applied', error: null };
  }

  private listAllRecords(): RecordChanges {
    const { changeSequence } = this;
    const { active, deletedIds } = this.draft.view;
    const changes: RecordChanges = { records: {}, deletions: [] };
    for (const [collection, recordsById] of listCollections(active)) {
      changes.records[collection] = [...recordsById.values()].map((record) => ({
        ...record,
        changeSequence,
      }));
      changes.deletions.push(...[...deletedIds].map((id) => ({ collection, id, changeSequence })));
    }
    return changes;
  }
}
