import { checklistTemplateSaveEdit, type ChecklistKind } from '@cuelamp/core';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { prepText } from '@/text/prep';

/** Offers to set up a missing template, or says who can. */
export function TemplateSetupSection({ kind }: { kind: ChecklistKind }) {
    const { setUp, setUpHint, emptyTitles, askManager } = prepText.templates;
    const canEditTemplates = checklistTemplateSaveEdit.isAllowed(useMembership());
    return (
        <Section>
            {canEditTemplates ? (
                <Row
                    icon="list-outline"
                    iconColor="green"
                    title={setUp}
                    subtitle={setUpHint}
                    onPress={() => openScreen('ChecklistTemplates', { kind })}
                />
            ) : (
                <Row icon="list-outline" title={emptyTitles[kind]} subtitle={askManager} />
            )}
        </Section>
    );
}
