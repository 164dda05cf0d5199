const RELEASE_APP_SCHEME = 'cuelamp';
const DEVELOPMENT_APP_SCHEME = 'cuelamp-dev';

/** The addresses of the screens that the server links or redirects to. */
export const AUTH_SCREEN_PATHS = {
    join: 'join',
    resetPassword: 'reset-password',
    singleSignOn: 'single-sign-on',
} as const;

/** Returns the only addresses that single sign-on may redirect to. */
export function listSingleSignOnRedirectUris(publicUrl: string): string[] {
    return [`${publicUrl}/`, `${RELEASE_APP_SCHEME}://`, `${DEVELOPMENT_APP_SCHEME}://`].map(
        (prefix) => prefix + AUTH_SCREEN_PATHS.singleSignOn,
    );
}

/** Returns the link that opens an invitation in the phone app. */
export function buildAppInvitationLink(serverUrl: string, code: string): string {
    return `${RELEASE_APP_SCHEME}://${AUTH_SCREEN_PATHS.join}?${new URLSearchParams({ code, server: serverUrl })}`;
}
