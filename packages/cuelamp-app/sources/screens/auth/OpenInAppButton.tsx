/** Hands an invitation from a phone's browser to the app, so the app itself renders nothing. */
export function OpenInAppButton(_props: { code: string }) {
    return null;
}
