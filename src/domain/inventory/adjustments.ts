import { object, type Schema } from 'yup';

import {
  createWithdrawalSchema,
  parseQuantity,
  positiveQuantitySchema,
  quantitySchema,
  sumQuantities,
} from './quantities';
import type { MutationInput, PayloadOf } from '../../types/api';
import { longTextSchema } from '../validation';

export type AdjustmentReason = PayloadOf<'stock.adjust'>['reason'];

export type AdjustmentValues = {
  siteId: string;
  reason: AdjustmentReason;
  /** Applies only when `reason` is "other". */
  direction: 'add' | 'remove';
  qty: string;
  note: string;
};

export type StockPosition = { onHandQty: number; takenQty: number };

function isWithdrawal({ reason, direction }: Pick<AdjustmentValues, 'reason' | 'direction'>): boolean {
  return reason === 'damaged' || (reason === 'other' && direction === 'remove');
}

/** A count covers the shelf only, so `takenQty` stays in the balance until its work order is completed. */
export function computeCountDelta(countedQty: number, { onHandQty, takenQty }: StockPosition): number {
  return sumQuantities([Math.max(sumQuantities([countedQty, takenQty]), 0), -onHandQty]);
}

function parseSignedQuantity(values: AdjustmentValues): number {
  return parseQuantity(values.qty) * (isWithdrawal(values) ? -1 : 1);
}

export function computeAdjustmentDelta(values: AdjustmentValues, position: StockPosition): number {
  const qty = parseSignedQuantity(values);
  return values.reason === 'counted' ? computeCountDelta(qty, position) : qty;
}

/** A count sends the counted quantity, because the device's balance can be out of date. */
export function buildAdjustmentMutation(partId: string, values: AdjustmentValues): MutationInput {
  const { siteId, reason, note } = values;
  const qty = parseSignedQuantity(values);
  const fields = { partId, siteId, note: note.trim() || null };
  return reason === 'counted'
    ? { type: 'stock.count', payload: { ...fields, qty } }
    : { type: 'stock.adjust', payload: { ...fields, delta: qty, reason } };
}

export function createAdjustmentSchema(getOnHandQty: (values: AdjustmentValues) => number): Schema {
  return object({
    qty: quantitySchema.when(['reason', 'direction'], ([reason, direction]) => {
      if (reason === 'counted') return quantitySchema.required('Enter the quantity you counted');
      return isWithdrawal({ reason, direction })
        ? createWithdrawalSchema(getOnHandQty)
        : positiveQuantitySchema;
    }),
    note: longTextSchema.trim().when('reason', {
      is: 'other',
      then: (schema) => schema.required('Say why the stock changed'),
    }),
  });
}
