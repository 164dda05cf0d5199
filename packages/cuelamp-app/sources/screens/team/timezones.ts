import { timezoneSchema } from '@cuelamp/core';

const COMMON_TIMEZONES = [
    'America/New_York',
    'America/Chicago',
    'America/Denver',
    'America/Phoenix',
    'America/Los_Angeles',
    'America/Anchorage',
    'Pacific/Honolulu',
];
const TIMEZONE_PREFIXES = [
    '',
    'Africa/',
    'America/',
    'Asia/',
    'Atlantic/',
    'Australia/',
    'Europe/',
    'Indian/',
    'Pacific/',
];

/** "New York" for "America/New_York". */
export function getTimezoneCity(timezone: string): string {
    return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/**
 * Returns the common zones whose city contains `search`, and any zone whose city or IANA name equals it.
 * Hermes has no `Intl.supportedValuesOf`, so the full list of zones is not available.
 */
export function searchTimezones(search: string): string[] {
    const searchText = search.trim().toLowerCase();
    const commonMatches = COMMON_TIMEZONES.filter((timezone) =>
        getTimezoneCity(timezone).toLowerCase().includes(searchText),
    );
    const exactMatches = TIMEZONE_PREFIXES.flatMap(
        (prefix) => timezoneSchema.safeParse(prefix + searchText).data ?? [],
    );
    return [...new Set([...commonMatches, ...exactMatches])];
}
