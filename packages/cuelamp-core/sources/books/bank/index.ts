import type { Area } from '../../area';
import { bankAccountList, bankAccountType } from './bankAccount';
import { bankConnectionList, bankConnectionType } from './bankConnection';
import { bankTransactionList, bankTransactionType } from './bankTransaction';

export * from './bankAccount';
export * from './bankConnection';
export * from './bankTransaction';
export * from './bankTransactionRelease';

export const bankArea: Area = {
    recordTypes: [bankConnectionType, bankAccountType, bankTransactionType],
    lists: [bankConnectionList, bankAccountList, bankTransactionList],
    edits: [],
};
