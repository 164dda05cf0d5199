import { formatCount } from '@cuelamp/core';

export const syncText = {
    status: { live: 'Live', connecting: 'Connecting', offline: 'Offline' },
    waitingCount: (count: number) => `${formatCount(count, 'edit')} waiting`,
    queueTitle: 'Sync queue',
    queueEmpty: 'Everything is synced',
    queueFooter: 'Edits made offline wait here and sync in order when you reconnect.',
    syncNow: 'Sync now',
    moreEdits: (count: number) => `And ${formatCount(count, 'more edit')}`,
    noticesTitle: 'Not saved',
    noticeTitle: (summary: string, isPartial: boolean) => `${isPartial ? 'Partly saved' : 'Not saved'}: ${summary}`,
    moreNotices: (count: number) => `${count} more in Settings`,
};
