export const scheduleText = {
    status: {
        tentative: 'Tentative',
        confirmed: 'Confirmed',
        in_progress: 'In progress',
        completed: 'Completed',
        cancelled: 'Cancelled',
    },
};
