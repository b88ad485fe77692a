import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { applyMutation } from './mutations';
import { RecordDraft } from './recordDraft';
import { NO_IDS } from './recordMaps';
import type { AnyRecord, CollectionName, MutationInput } from '../types/api';

type MutationCase = {
  name: string;
  records: Record<string, object[]>;
  mutation: MutationInput;
  expected: Record<string, Record<string, object | null>>;
};

const CASE_DIRECTORY = path.join(__dirname, '../../dev/mutation-cases');

function readCaseFile(fileName: string) {
  return JSON.parse(
    readFileSync(path.join(CASE_DIRECTORY, fileName), 'utf8').replaceAll('$now', '2027-01-05T12:00:00.000Z'),
  );
}

const CASES: MutationCase[] = readdirSync(CASE_DIRECTORY)
  .filter((name) => name.endsWith('.json'))
  .flatMap(readCaseFile);

function applyCase({ records, mutation }: MutationCase, applicationCount: number) {
  const draft = new RecordDraft({ active: {}, history: {}, deletedIds: NO_IDS });
  for (const [collection, partialRecords] of Object.entries(records)) {
    const defaults: AnyRecord = readCaseFile(`defaults/${collection}.json`);
    partialRecords.forEach((fields) =>
      draft.setRecord(collection as CollectionName, { ...defaults, ...fields }),
    );
  }
  for (let count = 0; count < applicationCount; count += 1) {
    applyMutation(
      draft,
      { ...mutation, id: '$mutation', occurredAt: '2027-01-05T12:00:00.000Z' },
      { userId: '$actor', orgId: '$org' },
    );
  }
  return draft;
}

describe.each(CASES)('$mutation.type: $name', (mutationCase) => {
  it('has the same effect as on the server', () => {
    const draft = applyCase(mutationCase, 1);

    const actual = Object.entries(mutationCase.expected).map(([collection, recordsById]) => [
      collection,
      Object.fromEntries(
        Object.keys(recordsById).map((id) => [id, draft.getRecord(collection as CollectionName, id) ?? null]),
      ),
    ]);
    expect(Object.fromEntries(actual)).toMatchObject(mutationCase.expected);
  });

  it('changes nothing when applied a second time', () => {
    expect(applyCase(mutationCase, 2).view).toEqual(applyCase(mutationCase, 1).view);
  });
});
