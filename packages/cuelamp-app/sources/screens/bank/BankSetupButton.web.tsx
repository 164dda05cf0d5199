import { Linking } from 'react-native';
import { Button } from '@/components/Button';
import { bankText } from '@/text/bank';

/** Opens the provider's page in a new tab. The user pastes the token themselves. */
export function BankSetupButton({ url }: { url: string }) {
    return (
        <Button
            variant="secondary"
            icon="open-outline"
            label={bankText.setup.open}
            onPress={() => Linking.openURL(url)}
        />
    );
}
