import type { Area } from '../../area';
import { bankAccountList, bankAccountType } from './bankAccount';
import { bankConnectionList, bankConnectionType } from './bankConnection';
import { bankDisconnectEdit } from './bankDisconnect';
import { bankImportRequestEdit } from './bankImportRequest';
import { bankTransactionList, bankTransactionType } from './bankTransaction';
import { bankTransactionCreateExpenseEdit } from './bankTransactionCreateExpense';
import { bankTransactionExcludeEdit } from './bankTransactionExclude';
import { bankTransactionMatchEdit } from './bankTransactionMatch';
import { bankTransactionUnreconcileEdit } from './bankTransactionUnreconcile';

export * from './bankAccount';
export * from './bankConnection';
export * from './bankDisconnect';
export * from './bankImportRequest';
export * from './bankTransaction';
export * from './bankTransactionCreateExpense';
export * from './bankTransactionExclude';
export * from './bankTransactionMatch';
export * from './bankTransactionRelease';
export * from './bankTransactionUnreconcile';
export * from './matchSuggestions';
export * from './vendorName';

export const bankArea: Area = {
    recordTypes: [bankConnectionType, bankAccountType, bankTransactionType],
    lists: [bankConnectionList, bankAccountList, bankTransactionList],
    edits: [
        bankImportRequestEdit,
        bankDisconnectEdit,
        bankTransactionMatchEdit,
        bankTransactionCreateExpenseEdit,
        bankTransactionExcludeEdit,
        bankTransactionUnreconcileEdit,
    ],
};
