import { screen, waitFor } from '@testing-library/react-native';
import { fetchWithNode } from '../../../test/native/nodeFetch';
import { createPhone, renderApp } from '../../../test/native/renderApp';
import { findFocusedRoute } from '@react-navigation/native';
import { linking } from './navigation/linking';
import { navigationRef } from './navigation/navigate';
import { SCREENS } from './navigation/screenRegistry';

const { url, scenes } = JSON.parse(process.env.SAMPLE_SERVER);

function getScreenName(path) {
    return findFocusedRoute(linking.getStateFromPath(path)).name;
}

beforeEach(() => {
    globalThis.fetch = fetchWithNode;
});

test('every screen has a scene that opens it by address', () => {
    expect(new Set(scenes.map(({ path }) => getScreenName(path)))).toEqual(new Set(Object.keys(SCREENS)));
});

test.each(scenes)('$name mounts and loads the sample studio', async ({ path, token, storedEntries }) => {
    renderApp(createPhone(url, token, storedEntries), path);

    await screen.findAllByRole('heading');
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

    if (token) expect(navigationRef.getCurrentRoute().name).toBe(getScreenName(path));
    expect(screen.queryByText(/^(Something went wrong|Couldn’t load this)$/)).not.toBeOnTheScreen();
});
