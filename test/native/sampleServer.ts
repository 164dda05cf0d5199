import { loadSample } from '../../dev/sample';
import { getSceneViewer, loadScenes, resolveScenePath } from '../screens/scene';
import { buildStoredAuthState } from '../support/browserSession';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
process.once('disconnect', () => server.stop().then(() => process.exit()));

const sample = await loadSample(server.context, server.standIns);
const scenesByScreen = new Map<string, object>();
for (const scene of (await loadScenes()).reverse()) {
    const member = getSceneViewer(scene, sample);
    const path = await resolveScenePath(scene, sample);
    const storedEntries = member ? await buildStoredAuthState(server, member) : {};
    scenesByScreen.set(`${scene.viewer} ${path}`, { name: scene.name, path, token: member?.token, storedEntries });
}
process.send?.(JSON.stringify({ url: server.url, scenes: [...scenesByScreen.values()] }));
