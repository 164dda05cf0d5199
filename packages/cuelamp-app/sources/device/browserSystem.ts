/** Ordered, because Android's user agent also names Linux, and iOS's also names Mac. */
const SYSTEM_NAMES = ['Android', 'iPhone', 'iPad', 'Windows', 'Mac', 'Linux'];

export function getBrowserSystemName(): string {
    return SYSTEM_NAMES.find((name) => navigator.userAgent.includes(name)) ?? 'a computer';
}
