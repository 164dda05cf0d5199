import { AUTH_SCREEN_PATHS, MINUTE_MS, PASSWORD_RESET_LIFETIME_MINUTES } from '@cuelamp/core';
import { defineJob } from '../../jobs/job';
import { renderMail } from '../../services/mail/mailRender';
import { defineOneTimeCode } from './oneTimeCode';
import { findUserByEmail } from './users';

export const passwordResetCodes = defineOneTimeCode<{ userId: string }>(
    'password_reset',
    PASSWORD_RESET_LIFETIME_MINUTES * MINUTE_MS,
);

/** The user is looked up here and not in the request, whose timing therefore cannot reveal whether the email is known. */
export const passwordResetSendJob = defineJob<{ email: string }>({
    name: 'password_reset_send',
    maxAttempts: 8,
    async run({ email }, context) {
        const user = await findUserByEmail(context.database, email);
        if (!user) return;
        const code = await passwordResetCodes.issueCode(context, { userId: user.id }, user.id);
        await context.services.mailer.sendMail({
            to: email,
            subject: 'Reset your Cuelamp password',
            ...renderMail({
                heading: 'Reset your password',
                paragraphs: [`Choose a new password for ${email}. Your other devices will be signed out.`],
                action: {
                    label: 'Choose a new password',
                    url: `${context.settings.PUBLIC_URL}/${AUTH_SCREEN_PATHS.resetPassword}?code=${code}`,
                },
                footnote: `The link works once and lasts ${PASSWORD_RESET_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email and your password stays the same.`,
            }),
        });
    },
});
