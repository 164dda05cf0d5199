import type { Area } from '../area';
import { invoiceType } from './invoice';
import { invoiceCreateEdit } from './invoiceCreate';
import { invoiceList } from './invoiceList';
import { invoiceRemindEdit } from './invoiceRemind';
import { invoiceSendEdit } from './invoiceSend';
import { invoiceUpdateEdit } from './invoiceUpdate';
import { invoiceVoidEdit } from './invoiceVoid';
import { paymentList, paymentType } from './payment';
import { paymentRecordEdit } from './paymentRecord';
import { paymentReverseEdit } from './paymentReverse';

export * from './access';
export * from './amounts';
export * from './invoice';
export * from './invoiceCreate';
export * from './invoiceLine';
export * from './invoiceList';
export * from './invoiceMail';
export * from './invoiceRemind';
export * from './invoiceSend';
export * from './invoiceTotals';
export * from './invoiceUpdate';
export * from './invoiceVoid';
export * from './payment';
export * from './paymentRecord';
export * from './paymentReverse';
export * from './unbilledBookings';
export * from './unbilledTime';

export const moneyArea: Area = {
    recordTypes: [invoiceType, paymentType],
    lists: [invoiceList, paymentList],
    edits: [
        invoiceCreateEdit,
        invoiceUpdateEdit,
        invoiceSendEdit,
        invoiceRemindEdit,
        invoiceVoidEdit,
        paymentRecordEdit,
        paymentReverseEdit,
    ],
};
