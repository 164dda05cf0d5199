import type { Settings } from '../settings';
import { createBankClient, type BankClient } from './bank/bankClient';
import { createFileStore, type FileStore } from './files/fileStore';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { createReceiptReader, type ReceiptReader } from './reader/receiptReader';
import { createSingleSignOnClient, type SingleSignOnClient } from './singleSignOn/singleSignOnClient';

export interface Clock {
    /** Returns the current instant. */
    getNow(): string;
}

/** The outside services that an entry point hands to `startServer`. An optional one is absent until its settings are set. */
export interface Services {
    clock: Clock;
    mailer: Mailer;
    files: FileStore;
    singleSignOn?: SingleSignOnClient;
    reader?: ReceiptReader;
    bank?: BankClient;
}

export function createServices(settings: Settings): Services {
    return {
        clock: { getNow: () => new Date().toISOString() },
        mailer: createSmtpMailer(settings),
        files: createFileStore(settings),
        singleSignOn: settings.singleSignOn && createSingleSignOnClient(settings.singleSignOn),
        reader: settings.reader && createReceiptReader(settings.reader),
        bank: settings.bank && createBankClient(settings.bank),
    };
}
