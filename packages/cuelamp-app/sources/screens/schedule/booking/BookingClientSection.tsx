import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { FieldPair } from '@/components/forms/FieldPair';
import { EmailField, TextField } from '@/components/forms/TextField';
import { Section } from '@/components/Section';
import { bookingText } from '@/text/booking';
import { clientsText } from '@/text/clients';
import { ClientRow, type ClientSummary } from '../../clients/ClientRow';
import type { BookingFormControl } from './bookingFormSchema';
import { useClientMatches } from './useClientMatches';

const MAX_VISIBLE_MATCHES = 5;
const clientText = bookingText.client;

interface BookingClientSectionProps {
    control: BookingFormControl;
    onSelect(client: ClientSummary): void;
}

/** Finds an existing client by the typed name, or collects the details of a new one. */
export function BookingClientSection({ control, onSelect }: BookingClientSectionProps) {
    const { value: clientId, onChange: setClientId } = useController({ control, name: 'clientId' }).field;
    const { value: name, onChange: setName } = useController({ control, name: 'name' }).field;
    const { matches, exactMatch } = useClientMatches(name);
    const isNewName = name.trim() !== '' && !exactMatch;
    const hasContactInput = useWatch({ control, name: ['email', 'phone'] }).some(Boolean);

    function clearClient(): void {
        setClientId(null);
        setName('');
    }

    if (clientId) {
        return (
            <Section title={clientText.title}>
                <ClientRow
                    client={matches.find(({ id }) => id === clientId) ?? { id: clientId, name }}
                    action={
                        <Button
                            variant="secondary"
                            size="small"
                            label={clientText.change}
                            accessibilityLabel={clientText.changeLabel}
                            onPress={clearClient}
                        />
                    }
                />
            </Section>
        );
    }
    return (
        <>
            <Section title={clientText.title}>
                <View style={styles.nameField}>
                    <TextField
                        control={control}
                        name="name"
                        label={clientText.name}
                        placeholder={clientText.placeholder}
                        autoCapitalize="words"
                        autoComplete="off"
                        autoCorrect={false}
                    />
                </View>
                {matches.slice(0, MAX_VISIBLE_MATCHES).map((client) => (
                    <ClientRow key={client.id} client={client} hasChevron={false} onPress={() => onSelect(client)} />
                ))}
            </Section>
            {(isNewName || hasContactInput) && (
                <Section title={isNewName ? clientText.newClient : clientText.contact} isPadded>
                    <FieldPair>
                        <EmailField control={control} name="email" label={clientsText.email} autoComplete="off" />
                        <TextField
                            control={control}
                            name="phone"
                            label={clientsText.phone}
                            inputMode="tel"
                            autoComplete="off"
                        />
                    </FieldPair>
                </Section>
            )}
        </>
    );
}

const styles = StyleSheet.create((theme) => ({ nameField: { padding: theme.space.lg } }));
