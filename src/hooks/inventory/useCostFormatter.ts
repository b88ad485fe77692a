import { formatMoney, formatNumber } from '../../utils/numbers';
import { useOrganisation } from '../organisation/useOrganisation';

/** Returns a function that formats an amount in the organisation's currency. */
export function useCostFormatter(): (amount: number) => string {
  const currency = useOrganisation()?.currency;
  return (amount) => (currency ? formatMoney(amount, currency) : formatNumber(amount));
}
