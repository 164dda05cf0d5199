import { createTransport } from 'nodemailer';
import { isLoopbackUrl, type Settings } from '../../settings';

const SMTP_TIMEOUT_MS = 20_000;

export interface MailMessage {
    to: string;
    subject: string;
    text: string;
    html: string;
    /** Replaces the display name of MAIL_FROM. */
    senderName?: string;
    replyTo?: string;
    attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
    sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
    // nodemailer ignores sibling options when it is given a URL, and reads them from the query string instead.
    const url = new URL(SMTP_URL);
    for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
        url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
    }
    if (!isLoopbackUrl(SMTP_URL)) url.searchParams.set('requireTLS', 'true');
    const transport = createTransport(url.href);
    const senderAddress = /<(.+)>/.exec(MAIL_FROM)?.[1] ?? MAIL_FROM;

    return {
        async sendMail({ senderName, ...message }) {
            const from = senderName ? { name: senderName, address: senderAddress } : MAIL_FROM;
            const { rejected } = await transport.sendMail({ ...message, from });
            if (rejected.length > 0) throw new Error(`The SMTP server rejected ${rejected.length} recipient(s)`);
        },
    };
}
