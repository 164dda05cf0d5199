const PROCESSOR_PREFIX = /^(?:(?:SQ|TST|SP|PP|PAYPAL) ?\*|(?:POS|ACH)(?: DEBIT| PURCHASE)? |DEBIT CARD PURCHASE )/i;
const REFERENCE_SUFFIX = /(?:\*| #?\d{3,}).*$/;

/** Derives "Harbor Deli" from "SQ *HARBOR DELI 0231 NY", as the default vendor of a new expense. */
export function deriveVendorName(description: string): string {
    const name = description.replace(PROCESSOR_PREFIX, '').trim().replace(REFERENCE_SUFFIX, '').trim() || description;
    if (name !== name.toUpperCase()) return name;
    return name.toLowerCase().replace(/(?:^|\s)\S/g, (wordStart) => wordStart.toUpperCase());
}
