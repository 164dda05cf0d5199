import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from '../../fields';
import { defineList } from '../../records/list';
import { baseRecordSchema, defineRecordType } from '../../records/recordType';
import { canManageIntegrations } from './bankConnection';

const bankAccountSchema = baseRecordSchema.extend({
    /** Derived from the provider's organization and account ids. It changes when a bank is linked again. */
    sourceId: idSchema,
    institution: nameSchema,
    name: nameSchema,
    /** The last digits of the account number, or "". */
    mask: z.string(),
    balance: z.int(),
    /** When the provider last read the balance from the bank. */
    lastSync: instantSchema,
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const bankAccountType = defineRecordType({
    collection: 'bank-accounts',
    label: 'bank account',
    schema: bankAccountSchema,
    getReadFilter: ({ actor }) => (canManageIntegrations(actor) ? {} : null),
});

export const bankAccountList = defineList({
    recordType: bankAccountType,
    params: z.object({}),
    buildQuery: () => ({ where: {}, orderBy: { field: 'name', direction: 'asc' } }),
});

/** "Checking ··4410". */
export function formatBankAccountLabel({ name, mask }: Pick<BankAccount, 'name' | 'mask'>): string {
    return mask ? `${name} ··${mask}` : name;
}
