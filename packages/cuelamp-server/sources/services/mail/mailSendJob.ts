import { defineJob } from '../../jobs/job';
import type { MailMessage } from './mailer';

export const mailSendJob = defineJob<Omit<MailMessage, 'attachments'>>({
    name: 'mail_send',
    maxAttempts: 12,
    run: (message, { services }) => services.mailer.sendMail(message),
});
