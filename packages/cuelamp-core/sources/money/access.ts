import { requireAnyPermission, requirePermissions } from '../team/permissions';
import { addMilliseconds, DAY_MS } from '../time/instants';

export const RECENTLY_PAID_DAYS = 7;

export const canReadInvoices = requireAnyPermission('money.view', 'money.edit');
export const canViewMoneyTotals = requirePermissions('money.view');
export const canCollectPayments = requirePermissions('money.edit');
export const canManageInvoices = requirePermissions('money.view', 'money.edit');

/** A member with only `money.edit` can read a paid invoice if it was paid at or after this instant. */
export function getRecentlyPaidCutoff(now: string): string {
    return addMilliseconds(now, -RECENTLY_PAID_DAYS * DAY_MS);
}
