// expo-localization reports no hour cycle in a browser, because Intl resolves one only for a format with an hour.
const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export function useIs24HourClock(): boolean {
    return !hour12;
}
