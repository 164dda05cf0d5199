import { ROLE_LABELS, type Invitation } from '@cuelamp/core';
import { useState } from 'react';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { teamText } from '@/text/team';
import { InvitationExpiryBadge } from './InvitationExpiryBadge';
import { InvitationSheet } from './InvitationSheet';

export function InvitationSection({ invitations }: { invitations: Invitation[] }) {
    const [selectedId, setSelectedId] = useState<string>();
    const selectedInvitation = invitations.find(({ id }) => id === selectedId);
    if (invitations.length === 0) return null;
    return (
        <>
            <Section title={teamText.invited} accessory={String(invitations.length)}>
                {invitations.map(({ id, email, role, expiresAt }) => (
                    <Row
                        key={id}
                        title={email}
                        subtitle={ROLE_LABELS[role]}
                        trailing={<InvitationExpiryBadge expiresAt={expiresAt} />}
                        onPress={() => setSelectedId(id)}
                    />
                ))}
            </Section>
            {selectedInvitation && (
                <InvitationSheet invitation={selectedInvitation} onClose={() => setSelectedId(undefined)} />
            )}
        </>
    );
}
