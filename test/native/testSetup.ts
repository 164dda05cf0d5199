import { configure } from '@testing-library/react-native';

/** The whole app runs here, so reads and timers update it between the steps of a test. */
const ACT_WARNING = /not wrapped in act|not configured to support act/;
/** The test renderer has no native node handles, which @gorhom/bottom-sheet looks up. */
const NODE_HANDLE_WARNING = /find the scrollable node handle/;
const consoleProblems = [];

configure({ asyncUtilTimeout: 30_000 });

for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation(
        (...parts) => ACT_WARNING.test(parts[0]) || NODE_HANDLE_WARNING.test(parts[0]) || consoleProblems.push(parts),
    );
}

afterEach(() => {
    expect(consoleProblems.splice(0)).toEqual([]);
});
