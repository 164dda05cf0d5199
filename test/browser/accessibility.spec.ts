import AxeBuilder from '@axe-core/playwright';
import { loadScenes, openScene } from '../screens/scene';
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from '../support/browserSession';
import { expect, test } from '../support/browserTest';

const APPEARANCES = [
    { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
    { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
    { viewport: WIDE_VIEWPORT, colorScheme: 'light' },
    { viewport: WIDE_VIEWPORT, colorScheme: 'dark' },
];

// Scenes rotate through the appearances. ALL_APPEARANCES=1 checks every combination.
for (const [sceneIndex, scene] of (await loadScenes()).entries()) {
    for (const appearance of process.env.ALL_APPEARANCES
        ? APPEARANCES
        : [APPEARANCES[sceneIndex % APPEARANCES.length]]) {
        test(`${scene.name} has no serious axe finding at ${appearance.viewport.width} px, ${appearance.colorScheme}`, async ({
            sample,
            openApp,
        }) => {
            const page = await openScene(scene, sample, openApp, appearance);
            const { violations } = await new AxeBuilder({ page })
                .setLegacyMode()
                .options({ resultTypes: ['violations'] })
                .analyze();
            const findings = violations
                .filter(({ impact }) => impact === 'serious' || impact === 'critical')
                .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
            expect(findings).toEqual([]);
        });
    }
}
