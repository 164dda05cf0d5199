/** Joins a last word of one or two characters with a no-break space, so that "Room B" wraps as a whole. */
export function preventOrphan(name: string): string {
    return name.replace(/ (?=\S{1,2}$)/, '\u00a0');
}
