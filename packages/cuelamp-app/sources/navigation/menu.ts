import { createContext, use } from 'react';
import { useMembership } from '@/sync/WorkspaceProvider';
import { navigationText } from '@/text/navigation';
import type { ScreenDefinition, ScreenName } from './appArea';

/** The registry imports every screen, so screens get it through context instead of an import cycle. */
export const ScreensContext = createContext<Record<string, ScreenDefinition>>({});

/** Returns the non-empty menu sections, with the entries that the member may open. */
export function useMenuSections() {
    const membership = useMembership();
    const entries = Object.entries(use(ScreensContext)).flatMap(([name, { menu, isAllowed }]) =>
        menu && (isAllowed?.(membership) ?? true) ? [{ ...menu, name: name as ScreenName }] : [],
    );
    return Object.entries(navigationText.sections)
        .map(([section, title]) => ({ title, entries: entries.filter((entry) => entry.section === section) }))
        .filter((section) => section.entries.length > 0);
}
