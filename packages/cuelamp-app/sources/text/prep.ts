import { formatCount, type ChecklistProgress } from '@cuelamp/core';

const NO_ITEMS = 'No items';

export const prepText = {
    checklist: 'Checklist',
    sessionDetails: 'Session details',
    kinds: { arrival: 'Arrival', closeout: 'Close-out' },
    checklistTitles: { arrival: 'Arrival checklist', closeout: 'Close-out checklist' },
    progress: ({ doneCount, itemCount }: ChecklistProgress) =>
        itemCount === 0 ? NO_ITEMS : `${doneCount} of ${itemCount}`,
    progressHeading: ({ doneCount, itemCount }: ChecklistProgress) =>
        itemCount === 0 ? NO_ITEMS : `${doneCount} of ${itemCount} done`,
    finished: { arrival: 'Ready', closeout: 'Closed out' },
    sections: { closeout: 'To close out', current: 'Now', finished: 'Done' },
    timing: {
        startsIn: (duration: string) => `Starts in ${duration}`,
        starts: (time: string) => `Starts ${time}`,
        endsIn: (duration: string) => `Ends in ${duration}`,
        ends: (time: string) => `Ends ${time}`,
        ended: (time: string) => `Ended ${time}`,
    },
    cancelled: 'This session was cancelled, so its checklists can’t be changed.',
    item: {
        label: 'Item',
        add: 'Add item',
        edit: 'Edit item',
        delete: 'Delete item',
        deleteTitle: 'Delete this item from the template?',
        placeholder: 'Tune the piano',
        remove: (text: string) => `Remove ${text}`,
        removed: 'Item removed',
    },
    note: {
        title: 'Notes',
        label: 'Note',
        add: 'Add note',
        placeholder: 'Anything the next person should know',
        delete: 'Delete note',
        deleteTitle: 'Delete this note?',
    },
    empty: { title: 'Nothing to prep', message: 'Sessions in the next seven days show here with their checklists.' },
    templates: {
        title: 'Checklist templates',
        shortTitle: 'Templates',
        itemCount: (itemCount: number) => formatCount(itemCount, 'item'),
        footer: 'Every session gets a copy. Lists that someone has already started stay as they are.',
        setUp: 'Set up the templates',
        setUpKind: { arrival: 'Set up the arrival list', closeout: 'Set up the close-out list' },
        setUpHint: 'Give every session its checklists',
        askManager: 'An owner or manager can set up a template for every session.',
        emptyTitles: { arrival: 'No arrival template yet', closeout: 'No close-out template yet' },
        emptyMessage: 'Start from a list that suits most studios and make it yours, or write your own.',
        useStarter: 'Use the starter list',
        writeOwn: 'Write my own',
        starterTitle: 'Starter list',
        starterItems: {
            arrival: [
                'Power up console and outboard',
                'Set the lights and temperature',
                'Set up mics, stands and cables',
                'Line check every input',
                'Check headphone mixes and talkback',
                'Check the sample rate and clock',
                'Water and coffee in the lounge',
            ],
            closeout: [
                'Back up the session to two drives',
                'Send files to the client',
                'Photograph settings for recall',
                'Switch off phantom power and put mics away',
                'Zero the console and patchbay',
                'Tidy the room and check for lost property',
            ],
        },
    },
};
