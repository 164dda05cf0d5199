import { useChecklists } from './useChecklists';
import { usePrepSessions } from './usePrepSessions';

/** Keeps the templates and the current sessions and checklists cached, so that Prep works offline without having been opened. */
export function PrepPrefetch(): null {
    usePrepSessions();
    useChecklists();
    return null;
}
