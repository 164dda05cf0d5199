import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { bankText } from '@/text/bank';
import { BankWebViewModal } from './BankWebViewModal';

/** Opens the provider's page in a web view, and passes on the token that the user copied there. */
export function BankSetupButton({ url, onPasteToken }: { url: string; onPasteToken(setupToken: string): void }) {
    const [isOpen, setIsOpen] = useState(false);
    const [pasteToken] = useAction(async () => {
        onPasteToken(await getStringAsync());
        setIsOpen(false);
    });
    return (
        <>
            <Button
                variant="secondary"
                icon="open-outline"
                label={bankText.setup.open}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <BankWebViewModal url={url} onPaste={pasteToken} onClose={() => setIsOpen(false)} />}
        </>
    );
}
