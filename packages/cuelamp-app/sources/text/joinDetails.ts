/** Joins the parts of a subtitle with middle dots, skipping absent ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}
