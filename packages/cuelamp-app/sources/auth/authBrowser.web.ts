/** Leaves the app for `startUrl`. The last redirect loads it again on the SingleSignOn screen. */
export async function openAuthBrowser(startUrl: string): Promise<void> {
    window.location.assign(startUrl);
}
