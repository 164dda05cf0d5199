export interface JsonSchema {
    type?: string | string[];
    format?: string;
    const?: unknown;
    enum?: unknown[];
    anyOf?: JsonSchema[];
    items?: JsonSchema;
    properties?: Record<string, JsonSchema>;
    minimum?: number;
}

export const BAD_VALUES = [
    ...[undefined, null, true, [], [[null]], {}, { not: null }],
    ...[-1, 0, 0.001, 2 ** 31, 2 ** 53 - 1, 1e308],
    ...['', 'a\0b', '\ud800', `'; --\r\n<b>%_\\`, '한'.repeat(200), 'x'.repeat(6000)],
    ...[
        '0000-01-01',
        '2027-02-30',
        '1970-01-01',
        '2199-12-31',
        '1970-01-01T00:00:00+14:00',
        '2199-12-31T23:59:00-12:00',
    ],
];

const VALUES_BY_FORMAT: Record<string, string> = { date: '2026-12-01', 'date-time': '2026-12-01T15:00:00Z' };
const VALUES_BY_FIELD: Record<string, unknown> = {
    email: 'someone@studio.test',
    timezone: 'America/Chicago',
    end: '2026-12-01T16:00:00Z',
    clockOut: '2026-12-01T16:00:00Z',
    cursor: undefined,
};

/** Builds a value that fits `schema`. `pickId` supplies the UUID for a field name. */
export function generateValidValue(schema: JsonSchema, field: string, pickId: (field: string) => string): unknown {
    if (field in VALUES_BY_FIELD) return VALUES_BY_FIELD[field];
    if (schema.anyOf?.[0]) return generateValidValue(schema.anyOf[0], field, pickId);
    if (schema.enum ?? schema.const) return schema.enum?.[0] ?? schema.const;
    if (schema.format === 'uuid') return pickId(field);
    if (schema.items) return [generateValidValue(schema.items, field, pickId)];
    if (schema.properties) {
        return Object.fromEntries(
            Object.entries(schema.properties).map(([name, property]) => [
                name,
                generateValidValue(property, name, pickId),
            ]),
        );
    }
    const [type] = [schema.type].flat();
    if (type === 'boolean') return true;
    if (type === 'integer' || type === 'number') return Math.max(1, schema.minimum ?? 1);
    return VALUES_BY_FORMAT[schema.format ?? ''] ?? 'Sample text';
}

/** Returns the path of every value nested in `value`. */
export function listValuePaths(value: unknown): string[][] {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listValuePaths(child).map((path) => [key, ...path]),
    ]);
}

export function replaceValue(root: unknown, [key, ...remainingPath]: string[], replacement: unknown): unknown {
    if (key === undefined) return replacement;
    const copy = structuredClone(root) as Record<string, unknown>;
    return Object.assign(copy, { [key]: replaceValue(copy[key], remainingPath, replacement) });
}
