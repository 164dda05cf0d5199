import { readdirSync } from 'node:fs';
import { expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Sample } from '../../dev/sample';
import type { StudioMember } from '../../dev/sample/studioBuilder';
import type { SampleStaffKey } from '../../dev/sample/team';
import type { BrowserFixtures } from '../support/browserTest';

/** One state of one screen. Every scene is photographed by `npm run screens` and checked with axe by `npm test`. */
export interface Scene {
    name: string;
    viewer: SampleStaffKey | 'emptyStudioOwner' | 'signedOut';
    path: string | ((sample: Sample) => Promise<string>);
    /** Opens a sheet or a nested screen. It must not change the studio's data. */
    prepare?(page: Page): Promise<unknown>;
}

/** Each file in scenes/ exports `scenes`. Names are prefixed with the file's name. */
export async function loadScenes(): Promise<Scene[]> {
    const scenes: Scene[] = [];
    for (const fileName of readdirSync(new URL('scenes', import.meta.url))) {
        const sceneModule: { scenes: Scene[] } = await import(`./scenes/${fileName}`);
        scenes.push(
            ...sceneModule.scenes.map((scene) => ({ ...scene, name: `${fileName.replace('.ts', '')}-${scene.name}` })),
        );
    }
    return scenes;
}

export function getSceneViewer(scene: Scene, sample: Sample): StudioMember | null {
    return { ...sample.staff, emptyStudioOwner: sample.emptyStudioOwner, signedOut: null }[scene.viewer];
}

export async function resolveScenePath(scene: Scene, sample: Sample): Promise<string> {
    return typeof scene.path === 'string' ? scene.path : scene.path(sample);
}

async function waitUntilLoaded(page: Page): Promise<void> {
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByText('Connecting', { exact: true })).toHaveCount(0);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

export async function openScene(
    scene: Scene,
    sample: Sample,
    openApp: BrowserFixtures['openApp'],
    options: BrowserContextOptions,
): Promise<Page> {
    const page = await openApp(getSceneViewer(scene, sample), await resolveScenePath(scene, sample), options);
    await waitUntilLoaded(page);
    await scene.prepare?.(page);
    await waitUntilLoaded(page);
    return page;
}
