const TRAILING_DIGITS = /[\s([#*•·.…-]*(?:\bx+)?(\d{3,})[)\]]?$/i;

/** Splits "Checking (...4410)" into a name and a mask, because the protocol has no mask field. At most four digits are kept. */
export function parseAccountName(fullName: string): { name: string; mask: string } {
    const match = TRAILING_DIGITS.exec(fullName);
    if (!match) return { name: fullName, mask: '' };
    const [, digits = ''] = match;
    return { name: fullName.slice(0, match.index) || 'Account', mask: digits.slice(-4) };
}
