export const receiptsText = {
    title: 'Receipts',
    consent: {
        title: (readerName: string) => `Share receipts with ${readerName}?`,
        message: (readerName: string) =>
            `${readerName} is an AI reader outside Cuelamp. It gets a picture of each receipt you add, with everything printed on it, and fills in the details for you to check. You can turn this off in Settings.`,
        allow: 'Allow',
        decline: 'Don’t allow',
        setting: 'Read receipts with AI',
        grantedFooter: (readerName: string) => `Receipts you add are sent to ${readerName} to be read.`,
        revokedFooter: (readerName: string) => `Nothing is sent to ${readerName} without your permission.`,
        noReader: 'No receipt reader is set up on this server, so details are entered by hand.',
        notSetUp: 'Not set up',
    },
};
