import { formatAmount, formatDate, getInvoiceBalance, type Invoice, type InvoiceMail } from '@cuelamp/core';
import { toSingleLine } from '../../documents/pdfStyle';
import { renderMail } from '../../services/mail/mailRender';
import type { StudioDetails } from './invoicePdf';

function describeBalance(invoice: Invoice, today: string): string {
    const dueText = `${invoice.dueDate < today ? 'was' : 'is'} due on ${formatDate(invoice.dueDate, 'withYear')}`;
    const balanceText = `The balance of ${formatAmount(getInvoiceBalance(invoice))} ${dueText}.`;
    return invoice.paid > 0
        ? `Thank you for the ${formatAmount(invoice.paid)} paid so far. ${balanceText}`
        : balanceText;
}

export function renderInvoiceMail(kind: InvoiceMail['kind'], invoice: Invoice, studio: StudioDetails, today: string) {
    const studioName = toSingleLine(studio.name);
    const reference = `${invoice.number} from ${studioName}`;
    const isReminder = kind === 'reminder';
    return {
        subject: isReminder ? `Reminder: invoice ${reference}` : `Invoice ${reference}`,
        senderName: studioName,
        ...renderMail({
            senderName: studioName,
            heading: `${formatAmount(getInvoiceBalance(invoice))} due`,
            paragraphs: [
                `Hello ${toSingleLine(invoice.clientName)},`,
                isReminder
                    ? `This is a reminder about invoice ${reference}. A copy is attached.`
                    : `Invoice ${reference} is attached.`,
                describeBalance(invoice, today),
                invoice.note,
                'If you’ve already paid, or have a question, reply to this email.',
            ].filter(Boolean),
            footnote: [studioName, studio.address, studio.phone].filter(Boolean).join('\n'),
        }),
    };
}
