import { PHONE_VIEWPORT, WIDE_VIEWPORT } from '../support/browserSession';
import { test } from '../support/browserTest';
import { loadScenes, openScene } from './scene';

const LAYOUTS = { phone: PHONE_VIEWPORT, wide: WIDE_VIEWPORT };
const RENDER_DELAY_MS = 300;

for (const scene of await loadScenes()) {
    for (const [layout, viewport] of Object.entries(LAYOUTS)) {
        test(`${scene.name} ${layout}`, async ({ sample, openApp }) => {
            const page = await openScene(scene, sample, openApp, {
                viewport,
                deviceScaleFactor: Number(process.env.SCREEN_SCALE ?? 1),
            });
            for (const colorScheme of ['light', 'dark']) {
                await page.emulateMedia({ colorScheme });
                await page.waitForTimeout(RENDER_DELAY_MS);
                await page.screenshot({ path: `screens/${scene.name}.${layout}.${colorScheme}.png` });
            }
        });
    }
}
