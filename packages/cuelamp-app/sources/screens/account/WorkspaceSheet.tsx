import { Sheet } from '@/components/overlays/Sheet';
import { accountText } from '@/text/account';
import { WorkspaceSection } from './WorkspaceSection';

export function WorkspaceSheet({ onClose }: { onClose(): void }) {
    return (
        <Sheet title={accountText.studios.title} onClose={onClose}>
            <WorkspaceSection onSelect={onClose} />
        </Sheet>
    );
}
