import { findRecord, getCollection, type RecordView } from './recordMaps';
import type { AnyRecord, CollectionName, RecordOf } from '../types/api';

/** A writable copy of a RecordView. It copies a collection on the first write, so others keep their identity. */
export class RecordDraft {
  readonly view: RecordView;
  private readonly copies = new Map<CollectionName, Map<string, AnyRecord>>();

  constructor(base: RecordView) {
    this.view = { ...base, active: { ...base.active } };
  }

  getRecord<Name extends CollectionName>(collection: Name, id: string): RecordOf<Name> | undefined {
    return findRecord(this.view, collection, id);
  }

  listActiveRecords<Name extends CollectionName>(collection: Name): RecordOf<Name>[] {
    return [...getCollection(this.view.active, collection).values()];
  }

  setRecord<Name extends CollectionName>(collection: Name, record: RecordOf<Name>): void {
    this.getWritableCollection(collection).set(record.id, record);
  }

  /** Adds `record`, unless the server's version of it has already arrived. */
  insertRecord<Name extends CollectionName>(collection: Name, record: RecordOf<Name>): void {
    if (!this.getRecord(collection, record.id)) this.setRecord(collection, record);
  }

  /** Does nothing when the record is gone; the server then rejects the mutation. */
  updateRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<RecordOf<Name>>,
  ): void {
    const record = this.getRecord(collection, id);
    if (record) this.setRecord(collection, { ...record, ...fields });
  }

  deleteRecord(collection: CollectionName, id: string): void {
    this.getWritableCollection(collection).delete(id);
    this.view.deletedIds = new Set(this.view.deletedIds).add(id);
  }

  private getWritableCollection(collection: CollectionName): Map<string, AnyRecord> {
    const copy = this.copies.get(collection) ?? new Map(this.view.active[collection]);
    this.copies.set(collection, copy);
    this.view.active[collection] = copy;
    return copy;
  }
}
