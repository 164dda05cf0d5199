import type { Invoice } from '@cuelamp/core';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import type { RecordsResult } from '@/sync/useRecords';
import { moneyText } from '@/text/money';

/** Leads to the drafts, which the default filter does not list. */
export function DraftInvoicesSection({ drafts, onPress }: { drafts: RecordsResult<Invoice>; onPress(): void }) {
    return (
        <Section>
            <Row
                icon="create-outline"
                iconColor="amber"
                title={moneyText.list.unsentDrafts}
                value={`${drafts.items.length}${drafts.hasNextPage ? '+' : ''}`}
                onPress={onPress}
            />
        </Section>
    );
}
