import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useAction } from '@/hooks/useAction';
import { PARTLY_APPLIED_CODE } from '@/sync/editQueue';
import { useQueueState } from '@/sync/useSyncState';
import { useWorkspaceSync } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { joinDetails } from '@/text/joinDetails';
import { syncText } from '@/text/sync';
import { Callout } from './Callout';
import { IconButton } from './IconButton';

/** Shows the oldest refused edit until the user dismisses it. */
export function NoticeBanner() {
    const [notice, ...otherNotices] = useQueueState((state) => state.notices);
    const [dismissNotice] = useAction(useWorkspaceSync().queue.dismissNotice);
    if (!notice) return null;
    return (
        <View style={styles.banner}>
            <Callout
                tone="amber"
                title={syncText.noticeTitle(notice.edit.summary, notice.code === PARTLY_APPLIED_CODE)}
                message={joinDetails(
                    notice.message,
                    otherNotices.length > 0 && syncText.moreNotices(otherNotices.length),
                )}
                action={
                    <IconButton
                        icon="close"
                        color="amber"
                        size={20}
                        label={commonText.dismiss}
                        onPress={() => dismissNotice(notice.edit.id)}
                    />
                }
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({ banner: { paddingTop: theme.space.sm } }));
