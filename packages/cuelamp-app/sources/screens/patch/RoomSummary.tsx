import { canEditPatch, listRoomCables, patchSheetDownload, planRecall, savedPatchList, type Room } from '@cuelamp/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Spinner } from '@/components/Spinner';
import { Tappable } from '@/components/Tappable';
import { useAction } from '@/hooks/useAction';
import { openScreen } from '@/navigation/navigate';
import { useShareDownload } from '@/sync/useEndpoint';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { patchText } from '@/text/patch';
import { usePatch } from './usePatch';
import { useSavePatch } from './useSavePatch';

const text = patchText.summary;

function SaveDefaultRow({ roomId }: { roomId: string }) {
    const savePatch = useSavePatch();
    const [saveDefault] = useAction(() => savePatch({ kind: 'default', roomId }, undefined));
    if (!canEditPatch(useMembership())) return null;
    return <Row title={text.saveDefault} titleColor="blue" onPress={saveDefault} />;
}

/** How many cables the room has, and how far it is from its default patch. */
function RoomStatusRow({ roomId }: { roomId: string }) {
    const { graph } = usePatch();
    const savedPatches = useRecords(savedPatchList, { roomId, isForSession: false });
    const defaultPatch = savedPatches.items.find(({ kind }) => kind === 'default');
    const cableCount = useMemo(() => listRoomCables(graph, roomId).length, [graph, roomId]);
    if (!defaultPatch) {
        return (
            <>
                <Row title={text.patched(cableCount)} subtitle={savedPatches.isComplete ? text.noDefault : undefined} />
                {savedPatches.isComplete && cableCount > 0 && <SaveDefaultRow roomId={roomId} />}
            </>
        );
    }

    const { cablesToPull, cablesToAdd, isCurrent } = planRecall(graph, defaultPatch);
    return (
        <Row
            title={text.patched(cableCount)}
            subtitle={
                isCurrent ? text.matchesDefault : text.differsFromDefault(cablesToPull.length, cablesToAdd.length)
            }
            trailing={
                isCurrent ? (
                    <Badge label={text.defaultBadge} tone="green" />
                ) : (
                    <Badge label={text.changedBadge} tone="amber" />
                )
            }
            onPress={() => openScreen('SavedPatch', { id: defaultPatch.id })}
        />
    );
}

interface ToolButtonProps {
    icon: IconName;
    label: string;
    isBusy?: boolean;
    onPress(): void;
}

function ToolButton({ icon, label, isBusy, onPress }: ToolButtonProps) {
    return (
        <Tappable aria-label={label} onPress={onPress} style={styles.tool}>
            <View style={styles.toolIcon}>{isBusy ? <Spinner /> : <Icon name={icon} size={22} color="blue" />}</View>
            <AppText variant="detail" align="center">
                {label}
            </AppText>
        </Tappable>
    );
}

export function RoomSummary({ room }: { room: Room }) {
    const roomId = room.id;
    const shareDownload = useShareDownload();
    const [shareSheet, isSharing] = useAction(() =>
        shareDownload(patchSheetDownload, { id: roomId }, text.sheetFileName(room.name)),
    );
    return (
        <Section>
            <RoomStatusRow roomId={roomId} />
            <View style={styles.tools}>
                <ToolButton
                    icon="bookmark-outline"
                    label={text.recall}
                    onPress={() => openScreen('SavedPatches', { roomId })}
                />
                <ToolButton
                    icon="time-outline"
                    label={text.changes}
                    onPress={() => openScreen('PatchChanges', { roomId })}
                />
                <ToolButton icon="print-outline" label={text.sheet} isBusy={isSharing} onPress={shareSheet} />
            </View>
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    tools: { flexDirection: 'row', borderTopWidth: 1, borderColor: theme.colors.divider },
    tool: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10, paddingHorizontal: theme.space.xs },
    toolIcon: { height: 26, justifyContent: 'center' },
}));
