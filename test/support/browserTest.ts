import {
    test as baseTest,
    expect,
    type BrowserContext,
    type BrowserContextOptions,
    type Locator,
    type Page,
} from '@playwright/test';
import { loadSample, type Sample } from '../../dev/sample';
import type { StudioMember } from '../../dev/sample/studioBuilder';
import { buildContextOptions, WEB_APP_DIRECTORY } from './browserSession';
import { startTestServer, type TestServer } from './testServer';
import { createTestStudio, type TestStudio } from './testStudio';

export { expect };

/** Chromium itself logs every failed request, including those that a test causes on purpose. */
const NETWORK_LOG_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

export interface BrowserFixtures {
    studio: TestStudio;
    /** Opens the app in a new browser context. The test fails if the page logs an error or a warning. */
    openApp(member: StudioMember | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

/** Playwright with the production web build on one real server per worker. Tests must not change `sample`, which they share. */
export const test = baseTest.extend<BrowserFixtures, { server: TestServer; sample: Sample }>({
    server: [
        async ({}, provide) => {
            const server = await startTestServer({ webAppDirectory: WEB_APP_DIRECTORY });
            await provide(server);
            await server.stop();
        },
        { scope: 'worker' },
    ],
    sample: [
        async ({ server }, provide) => provide(await loadSample(server.context, server.standIns)),
        { scope: 'worker', timeout: 120_000 },
    ],

    studio: async ({ server }, provide) => provide(await createTestStudio(server)),

    async openApp({ browser, server }, provide) {
        const contexts: BrowserContext[] = [];
        const consoleProblems: string[] = [];
        await provide(async (member, path = '/', options = {}) => {
            const context = await browser.newContext({ ...(await buildContextOptions(server, member)), ...options });
            contexts.push(context);
            context.on('weberror', (webError) => consoleProblems.push(String(webError.error().stack)));
            context.on('console', (message) => {
                if (['error', 'warning'].includes(message.type()) && !NETWORK_LOG_MESSAGE.test(message.text()))
                    consoleProblems.push(message.text());
            });
            const page = await context.newPage();
            await page.goto(path);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
        server.clock.setNow(undefined);
        expect(consoleProblems).toEqual([]);
    },
});

/** Like `page.getByText`, without the hidden screens that stay mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
    return page.getByText(text).filter({ visible: true });
}
