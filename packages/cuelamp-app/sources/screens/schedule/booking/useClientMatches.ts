import { clientList, normalizeName } from '@cuelamp/core';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/sync/useRecords';
import type { ClientSummary } from '../../clients/ClientRow';
import { useWeekSessions } from '../useWeekSessions';

/** Finds clients by typed text. The coming week's sessions also supply names, which keeps their clients findable offline. */
export function useClientMatches(text: string): { matches: ClientSummary[]; exactMatch: ClientSummary | undefined } {
    const search = normalizeName(text);
    const clients = useRecords(clientList, { search }, { isPaged: true, isEnabled: search !== '' });
    const sessionClients = useWeekSessions(useToday())
        .items.filter(({ clientName }) => search !== '' && normalizeName(clientName).includes(search))
        .map(({ clientId, clientName }) => ({ id: clientId, name: clientName }));

    const candidates = [...clients.items, ...sessionClients];
    const matches = candidates.filter((client, index) => candidates.findIndex(({ id }) => id === client.id) === index);
    return { matches, exactMatch: matches.find(({ name }) => normalizeName(name) === search) };
}
