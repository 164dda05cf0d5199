import type { Client } from '@cuelamp/core';
import { Linking } from 'react-native';
import { showAlert } from '@/components/overlays/dialogs';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { clientsText } from '@/text/clients';

function openContactUrl(url: string): void {
    Linking.openURL(url).catch(() => showAlert(clientsText.contactFailed));
}

export function ClientContactSection({
    client: { email, phone },
    isPending,
    onEdit,
}: {
    client: Client;
    isPending: boolean;
    onEdit(): void;
}) {
    return (
        <Section>
            {email ? (
                <Row
                    icon="mail-outline"
                    iconColor="blue"
                    title={email}
                    isPending={isPending}
                    onPress={() => openContactUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)}
                />
            ) : null}
            {phone ? (
                <Row
                    icon="call-outline"
                    iconColor="green"
                    title={phone}
                    isPending={isPending}
                    onPress={() => openContactUrl(`tel:${encodeURI(phone)}`)}
                />
            ) : null}
            {!email && !phone && <Row icon="add" title={clientsText.addContact} titleColor="blue" onPress={onEdit} />}
        </Section>
    );
}
