import { randomUUID } from 'node:crypto';

import { getTestTimezone } from '../../dev/testTimezone';
import { createApiClient, type ApiClient } from '../../src/services/apiClient';
import type {
  CollectionName,
  Member,
  MutationInput,
  PayloadOf,
  RecordOf,
  Schemas,
} from '../../src/types/api';

export const PASSWORD = 'correct horse battery';

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** A member's access to the real API, for arranging a test and for checking what reached the server. */
export class MemberApi {
  readonly api: ApiClient;
  readonly member: Member;
  readonly password = PASSWORD;

  constructor(
    readonly serverUrl: string,
    readonly email: string,
    { token, member }: Schemas['SessionResponse'],
  ) {
    this.api = createApiClient({ serverUrl, getToken: () => token });
    this.member = member;
  }

  static async signUp(serverUrl: string, organisationName = 'Clearwater Bottling'): Promise<MemberApi> {
    const body = { email: generateEmail(), password: PASSWORD, displayName: 'Dana Okafor', organisationName };
    return new MemberApi(
      serverUrl,
      body.email,
      await createApiClient({ serverUrl }).sendRequest('post', '/auth/sign-up', { body }),
    );
  }

  async createSite(name: string): Promise<string> {
    return (await this.api.sendRequest('post', '/sites', { body: { name, timezone: getTestTimezone() } })).id;
  }

  async addMember(displayName: string, invite: Schemas['CreateInviteRequest']): Promise<MemberApi> {
    const { code } = await this.api.sendRequest('post', '/invites', { body: invite });
    const body = { email: generateEmail(), password: PASSWORD, displayName, inviteCode: code };
    return new MemberApi(
      this.serverUrl,
      body.email,
      await this.api.sendRequest('post', '/auth/redeem-invite', { body }),
    );
  }

  async applyMutations(...inputs: MutationInput[]): Promise<void> {
    const sentAt = new Date().toISOString();
    const mutations = inputs.map((input) => ({ ...input, id: randomUUID(), occurredAt: sentAt }));
    const { results } = await this.api.sendRequest('post', '/sync/push', { body: { sentAt, mutations } });
    const error = results.find((result) => result.error)?.error;
    if (error) throw new Error(`Mutation rejected with ${error.code}: ${error.message}`);
  }

  async createAsset(fields: Omit<PayloadOf<'asset.create'>, 'id'>): Promise<string> {
    const id = randomUUID();
    await this.applyMutations({ type: 'asset.create', payload: { id, ...fields } });
    return id;
  }

  async createWorkOrder(fields: Omit<PayloadOf<'work_order.create'>, 'id'>): Promise<string> {
    const id = randomUUID();
    await this.applyMutations({ type: 'work_order.create', payload: { id, ...fields } });
    return id;
  }

  async listRecords<Name extends CollectionName>(collection: Name): Promise<RecordOf<Name>[]> {
    const records: RecordOf<Name>[] = [];
    let page: Schemas['PullResponse'] | undefined;
    do {
      page = await this.api.sendRequest('get', '/sync/pull', { query: { cursor: page?.cursor } });
      records.push(...page.records[collection]);
    } while (page.hasMore);
    return records;
  }
}

/** `manager` is also the organisation's admin and the operator's manager. */
export type Plant = { siteId: string; manager: MemberApi; operator: MemberApi };

export async function createPlant(serverUrl: string): Promise<Plant> {
  const manager = await MemberApi.signUp(serverUrl);
  const siteId = await manager.createSite('Riverside');
  const operator = await manager.addMember('Luis Moreno', {
    role: 'operator',
    siteIds: [siteId],
    managerId: manager.member.id,
  });
  return { siteId, manager, operator };
}
