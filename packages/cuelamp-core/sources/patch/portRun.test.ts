import { expect, test } from 'vitest';
import { createMemoryPatch, formatRoute } from '../../../../test/support/memoryPatch';
import { getPort } from './patchGraph';
import { getDefaultRunLength, listRunCables } from './portRun';

const patch = createMemoryPatch();
const graph = patch.getGraph();

function listRun(outputName, inputName) {
    const [output, input] = [outputName, inputName].map((name) => getPort(graph, patch.getPortId(name)));
    return listRunCables(graph, { output, input });
}

test('a run ends with the last port of either device', () => {
    const routes = listRun('Preamp · Line 3', 'Interface · Line 1').map((cable) => formatRoute(graph, cable));

    expect(routes).toEqual(['Preamp · Line 3 > Interface · Line 1', 'Preamp · Line 4 > Interface · Line 2']);
});

test('a run ends before ports whose signals differ', () => {
    expect(listRun('Preamp · Line 1', 'Interface · Line 7')).toHaveLength(2);
});

test('the default length ends with the numbered series', () => {
    const cables = listRun('Interface · Out 7', 'Preamp · Mic 1');

    expect([getDefaultRunLength(cables), cables.length]).toEqual([2, 4]);
});
