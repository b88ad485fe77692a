import { object, type Schema } from 'yup';

import {
  createWithdrawalSchema,
  parseQuantity,
  positiveQuantitySchema,
  quantitySchema,
  sumQuantities,
} from './quantities';
import type { PayloadOf } from '../../types/api';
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
export function computeAdjustmentDelta(
  values: AdjustmentValues,
  { onHandQty, takenQty }: StockPosition,
): number {
  const qty = parseQuantity(values.qty);
  if (values.reason === 'counted')
    return sumQuantities([Math.max(sumQuantities([qty, takenQty]), 0), -onHandQty]);
  return isWithdrawal(values) ? -qty : qty;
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
