import { PASSWORD_RESET_LIFETIME_MINUTES, type SingleSignOnError } from '@cuelamp/core';

const singleSignOnErrors: Record<SingleSignOnError, string> = {
    not_set_up: 'Single sign-on isn’t set up on this server. Use your email and password.',
    foreign_redirect: 'That link would send your sign-in somewhere other than Cuelamp, so it was stopped.',
    invalid_state: 'This sign-in has expired, or wasn’t started on this device. Start again.',
    denied: 'The sign-in was cancelled, or your sign-in service didn’t allow it.',
    provider_failed: 'Your sign-in service didn’t answer properly. Try again, or use your password.',
};

export const authText = {
    tagline: 'Sign in to your studio.',
    expired: 'You were signed out. Sign in again, and any waiting edits will sync.',
    email: 'Email',
    emailPlaceholder: 'you@yourstudio.com',
    password: 'Password',
    newPassword: 'New password',
    newPasswordHint: 'At least 8 characters.',
    signIn: 'Sign in',
    backToSignIn: 'Back to sign-in',
    needsInternet: 'Sign-in needs internet',
    haveInvitation: 'I have an invitation',
    singleSignOn: {
        title: 'Single sign-on',
        start: 'Use single sign-on',
        inProgress: 'Signing you in…',
        failed: 'That didn’t sign you in.',
        errors: singleSignOnErrors,
    },
    forgotPassword: {
        link: 'Forgot password?',
        title: 'Reset your password',
        intro: 'We’ll email you a link to choose a new one.',
        submit: 'Email me a link',
        sentTitle: 'Check your email',
        sent: (email: string) =>
            `If ${email} has an account, a link is on its way. It lasts ${PASSWORD_RESET_LIFETIME_MINUTES} minutes.`,
    },
    resetPassword: {
        title: 'Choose a new password',
        intro: 'Your other devices will be signed out.',
        submit: 'Save and sign in',
        requestAgain: 'Ask for a new link',
    },
    join: {
        title: 'Join your studio',
        linkIntro: 'Open the link in your invitation email, or paste it here.',
        link: 'Invitation link or code',
        continue: 'Continue',
        checking: 'Checking your invitation…',
        failed: 'This invitation couldn’t be opened.',
        useAnotherLink: 'Use another link',
        studioTitle: (studioName: string) => `Join ${studioName}`,
        invitedAs: (role: string) => `You’re invited as ${role}.`,
        name: 'Your name',
        existingPasswordHint: 'You already have an account. Enter its password.',
        submit: 'Join studio',
        wrongAccount: (invitedEmail: string, email: string) =>
            `This invitation is for ${invitedEmail}, but you’re signed in as ${email}.`,
        switchAccount: 'Sign out to accept',
        openInApp: 'Open in the Cuelamp app',
    },
    server: {
        title: 'Server address',
        intro: 'It’s the web address in your invitation email.',
        label: 'Address',
        placeholder: 'cuelamp.yourstudio.com',
        invalid: 'Enter an address like cuelamp.yourstudio.com.',
        insecure: 'This address isn’t encrypted. Use one that starts with https://.',
        unreachable: 'No Cuelamp server answered there. Check the address and your connection.',
        submit: 'Use this server',
        link: (host: string) => `Server: ${host}`,
        confirmTitle: 'Use this server?',
        confirmIntro: (host: string) =>
            `This invitation comes from ${host}. Continue only if that’s your studio’s address.`,
        signOutWarning: 'Changing the server signs you out of your current studio on this device.',
    },
    picker: {
        title: 'Choose a studio',
        intro: 'You can switch later under Account.',
        emptyTitle: 'No studio',
        emptyIntro: (email: string) =>
            `${email} doesn’t have access to a studio. Ask an owner or manager to invite or reactivate you.`,
        refresh: 'Check again',
    },
};
