type Scalar = string | number | boolean | null;

export interface Operators<Value = Scalar> {
    in?: readonly Value[];
    not?: Value;
    lt?: Value;
    lte?: Value;
    gt?: Value;
    gte?: Value;
    /** Case-insensitive substring match. */
    contains?: string;
}

/**
 * A predicate over scalar fields that is evaluated in memory here and compiled to SQL on the server.
 * All entries must hold. Entries and operators whose value is undefined are ignored.
 */
export type Filter<R> = { [Field in keyof R]?: R[Field] | Operators<R[Field]> } & {
    and?: Filter<R>[];
    or?: Filter<R>[];
};

export interface Ordering {
    /** A non-null scalar field. Ties are broken by id, in the same direction. */
    field: string;
    direction: 'asc' | 'desc';
}

export interface Query<R> {
    where: Filter<R>;
    orderBy?: Ordering;
    limit?: number;
}

export const DEFAULT_ORDERING: Ordering = { field: 'id', direction: 'asc' };

export function getFieldValue(record: object, field: string): Scalar {
    return (record as Record<string, Scalar>)[field] ?? null;
}

/** Selects a field that is set, or one that is null. An undefined `isSet` selects both. */
export function buildIsSetCondition(isSet: boolean | undefined): { not: null } | null | undefined {
    if (isSet === undefined) return undefined;
    return isSet ? { not: null } : null;
}

export function isOperators(condition: unknown): condition is Operators {
    return typeof condition === 'object' && condition !== null;
}

/** Returns NaN when either side is null, so that every range test fails as it does in SQL. */
function compareValues(left: Scalar, right: Scalar): number {
    if (left === null || right === null) return NaN;
    if (left === right) return 0;
    return left < right ? -1 : 1;
}

function matchesOperators(value: Scalar, operators: Operators): boolean {
    const { not, lt, lte, gt, gte, contains } = operators;
    return (
        (operators.in === undefined || operators.in.includes(value)) &&
        (not === undefined || value !== not) &&
        (lt === undefined || compareValues(value, lt) < 0) &&
        (lte === undefined || compareValues(value, lte) <= 0) &&
        (gt === undefined || compareValues(value, gt) > 0) &&
        (gte === undefined || compareValues(value, gte) >= 0) &&
        (contains === undefined || (typeof value === 'string' && value.toLowerCase().includes(contains.toLowerCase())))
    );
}

export function matchesFilter<R extends object>(record: R, filter: Filter<R>): boolean {
    if (filter.and && !filter.and.every((part) => matchesFilter(record, part))) return false;
    if (filter.or && !filter.or.some((part) => matchesFilter(record, part))) return false;
    return Object.entries(filter).every(([field, condition]: [string, unknown]) => {
        if (condition === undefined || field === 'and' || field === 'or') return true;
        const value = getFieldValue(record, field);
        return isOperators(condition) ? matchesOperators(value, condition) : value === condition;
    });
}

export function runQuery<R extends { id: string }>(records: Iterable<R>, query: Query<R>): R[] {
    const { field, direction } = query.orderBy ?? DEFAULT_ORDERING;
    const sign = direction === 'asc' ? 1 : -1;
    const compareRecords = (left: R, right: R) =>
        compareValues(getFieldValue(left, field), getFieldValue(right, field)) || compareValues(left.id, right.id);
    return [...records]
        .filter((record) => matchesFilter(record, query.where))
        .sort((left, right) => sign * compareRecords(left, right))
        .slice(0, query.limit);
}
