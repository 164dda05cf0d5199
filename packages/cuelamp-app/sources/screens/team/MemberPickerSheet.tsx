import { memberList, type Member } from '@cuelamp/core';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/overlays/Sheet';
import type { SheetProps } from '@/components/overlays/SheetContent';
import { ReadState } from '@/components/ReadState';
import { Section } from '@/components/Section';
import { useRecords } from '@/sync/useRecords';
import { teamText } from '@/text/team';
import { MemberRow } from './MemberRow';

interface MemberPickerSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
    /** Selects which of the active members are offered. */
    isEligible(member: Member): boolean;
    onSelect(member: Member): void;
}

export function MemberPickerSheet({ isEligible, onSelect, ...sheetProps }: MemberPickerSheetProps) {
    const members = useRecords(memberList, {});
    const eligibleMembers = members.items.filter((member) => member.active && isEligible(member));
    return (
        <Sheet {...sheetProps}>
            <ReadState reads={[members]}>
                {eligibleMembers.length === 0 ? (
                    <EmptyState icon="people-outline" {...teamText.nobodyToChoose} />
                ) : (
                    <Section>
                        {eligibleMembers.map((member) => (
                            <MemberRow key={member.id} member={member} onPress={() => onSelect(member)} />
                        ))}
                    </Section>
                )}
            </ReadState>
        </Sheet>
    );
}
