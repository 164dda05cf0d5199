import { savedPatchDeleteEdit, type SavedPatch } from '@cuelamp/core';
import { Sheet } from '@/components/overlays/Sheet';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { patchText } from '@/text/patch';
import { useDeleteAction } from './useDeleteAction';
import { useSavePatch } from './useSavePatch';

const text = patchText.saved;

export function SavedPatchOptionsSheet({ savedPatch, onClose }: { savedPatch: SavedPatch; onClose(): void }) {
    const { id, name, cables } = savedPatch;
    const savePatch = useSavePatch();
    const [replacePatch] = useAction(async () => {
        if (await savePatch(savedPatch, savedPatch)) onClose();
    });
    const deletePatch = useDeleteAction({ edit: savedPatchDeleteEdit, id, name, message: text.deleteMessage });
    return (
        <Sheet title={name} subtitle={patchText.cableCount(cables.length)} onClose={onClose}>
            <Section>
                <Row icon="save-outline" title={text.replace.action} titleColor="blue" onPress={replacePatch} />
                <Row icon="trash-outline" title={text.delete} titleColor="red" onPress={deletePatch} />
            </Section>
        </Sheet>
    );
}
