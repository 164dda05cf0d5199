import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useQueueState } from '@/sync/useSyncState';
import { useWorkspaceSync } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { syncText } from '@/text/sync';

const MAX_LISTED_EDIT_COUNT = 50;

export function SyncQueueSections() {
    const { queue, resume } = useWorkspaceSync();
    const edits = useQueueState((state) => state.edits);
    const notices = useQueueState((state) => state.notices);
    const { formatDayAndTime } = useTimeFormat();
    const [dismissNotice] = useAction(queue.dismissNotice);
    const hasEdits = edits.length > 0;
    return (
        <>
            {notices.length > 0 && (
                <Section title={syncText.noticesTitle}>
                    {notices.map(({ edit, message }) => (
                        <Row
                            key={edit.id}
                            icon="alert-circle"
                            iconColor="amber"
                            title={edit.summary}
                            subtitle={message}
                            action={
                                <Button
                                    size="small"
                                    variant="secondary"
                                    label={commonText.dismiss}
                                    onPress={() => dismissNotice(edit.id)}
                                />
                            }
                        />
                    ))}
                </Section>
            )}
            <Section
                title={syncText.queueTitle}
                accessory={hasEdits ? syncText.waitingCount(edits.length) : undefined}
                footer={syncText.queueFooter}
            >
                {!hasEdits && <Row icon="cloud-done-outline" iconColor="green" title={syncText.queueEmpty} />}
                {edits.slice(0, MAX_LISTED_EDIT_COUNT).map((edit) => (
                    <Row
                        key={edit.id}
                        icon="cloud-upload-outline"
                        iconColor="amber"
                        title={edit.summary}
                        subtitle={formatDayAndTime(edit.createdAt)}
                    />
                ))}
                {edits.length > MAX_LISTED_EDIT_COUNT && (
                    <Row title={syncText.moreEdits(edits.length - MAX_LISTED_EDIT_COUNT)} titleColor="secondary" />
                )}
                {hasEdits && <Row icon="sync-outline" title={syncText.syncNow} titleColor="blue" onPress={resume} />}
            </Section>
        </>
    );
}
