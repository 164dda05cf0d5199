/** Returns the scalar `values` that differ from `original`, so that a save keeps other people's edits to the rest. */
export function pickChangedFields<Values extends object>(values: Values, original: NoInfer<Values>): Partial<Values> {
    const changedEntries = Object.entries(values).filter(([field, value]) => value !== original[field as keyof Values]);
    return Object.fromEntries(changedEntries) as Partial<Values>;
}
