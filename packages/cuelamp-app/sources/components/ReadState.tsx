import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ConnectionError, ServerError } from '@/sync/apiClient';
import type { ReadStatus } from '@/sync/useRecords';
import { commonText } from '@/text/common';
import { describeError } from '@/text/errors';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

/** Shows the loading, offline or error state of `reads`, and otherwise its children. */
export function ReadState({ reads, children }: { reads: ReadStatus[]; children?: ReactNode }) {
    const error = reads.find((read) => read.error)?.error;
    if (error) {
        const isOffline = error instanceof ConnectionError && !(error instanceof ServerError);
        return (
            <EmptyState
                icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
                title={isOffline ? commonText.needsInternet : commonText.loadFailed}
                message={describeError(error, commonText.notCached)}
                action={{
                    label: commonText.retry,
                    onPress: () => reads.filter((read) => read.error).forEach((read) => read.refetch()),
                }}
            />
        );
    }
    if (reads.some((read) => read.isLoading))
        return (
            <View style={styles.loading}>
                <Spinner />
            </View>
        );
    return children;
}

const styles = StyleSheet.create({ loading: { paddingVertical: 32 } });
