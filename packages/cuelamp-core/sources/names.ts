/** Lowercases `name`, strips accents, straightens apostrophes and collapses whitespace. */
export function normalizeName(name: string): string {
    return name
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .normalize('NFC')
        .replace(/[‘’]/g, "'")
        .replace(/\s+/g, ' ')
        .trim();
}
