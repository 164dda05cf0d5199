import { canEditPatch, memberList, type RecallPlan, type SavedPatch } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { useAction } from '@/hooks/useAction';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecordsById } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { patchText } from '@/text/patch';
import type { ColorName } from '@/theme';
import { usePatchActions } from './usePatchActions';

const text = patchText.recall;

function CableCount({ label, count, color }: { label: string; count: number; color: ColorName }) {
    return (
        <View accessible style={styles.count}>
            <AppText variant="figure" color={count > 0 ? color : 'secondary'} align="center">
                {count.toLocaleString('en-US')}
            </AppText>
            <AppText variant="detail" color="secondary" align="center">
                {label}
            </AppText>
        </View>
    );
}

export function RecallSummary({ savedPatch, plan }: { savedPatch: SavedPatch; plan: RecallPlan }) {
    const canEdit = canEditPatch(useMembership());
    const authorName = useRecordsById(memberList).get(savedPatch.savedBy)?.displayName;
    const { formatDayAndTime } = useTimeFormat();
    const [recallPatch, isRecalling] = useAction(usePatchActions().recallPatch);
    const skippedCount = plan.skippedCables.length;
    return (
        <Section isPadded footer={text.savedBy(authorName, formatDayAndTime(savedPatch.savedAt))}>
            <Inline>
                <CableCount label={text.toPull} count={plan.cablesToPull.length} color="red" />
                <CableCount label={text.toAdd} count={plan.cablesToAdd.length} color="green" />
                <CableCount label={text.inPlace} count={plan.unchangedCables.length} color="text" />
            </Inline>
            {skippedCount > 0 && <Callout tone="amber" message={text.skippedWarning(skippedCount)} />}
            {plan.isCurrent && <Callout tone="green" icon="checkmark-circle" message={text.isCurrent} />}
            {!plan.isCurrent && canEdit && (
                <Button label={text.submit} isBusy={isRecalling} onPress={() => recallPatch(savedPatch)} />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({ count: { flex: 1 } });
