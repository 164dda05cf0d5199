import { createTransport } from 'nodemailer';
import { isLoopbackUrl, type Settings } from '../../settings';

const SMTP_TIMEOUT_MS = 20_000;

export interface MailMessage {
    to: string;
    subject: string;
    text: string;
    html: string;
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

    return {
        async sendMail(message) {
            const { rejected } = await transport.sendMail({ ...message, from: MAIL_FROM });
            if (rejected.length > 0) throw new Error(`The SMTP server rejected ${rejected.length} recipient(s)`);
        },
    };
}
