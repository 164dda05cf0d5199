import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BankSetupButton } from './BankSetupButton';

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => 'copied-token' }));

const SETUP_URL = 'https://bridge.test/simplefin/create';

async function openWebView(onPasteToken = jest.fn()) {
    render(<BankSetupButton url={SETUP_URL} onPasteToken={onPasteToken} />);
    await userEvent.press(screen.getByRole('button', { name: 'Open SimpleFIN' }));
    return screen.UNSAFE_getByType('WebView');
}

test("the provider's page opens in a web view that keeps no sign-in", async () => {
    const webView = await openWebView();

    expect(webView.props).toMatchObject({ source: { uri: SETUP_URL }, incognito: true });
});

test('the header names the host of the loaded page', async () => {
    fireEvent(await openWebView(), 'load', { nativeEvent: { url: 'https://login.tidewater.test/oauth' } });

    expect(screen.getByRole('heading')).toHaveTextContent('login.tidewater.test');
});

test('the copied token is passed on when the user pastes it', async () => {
    const onPasteToken = jest.fn();
    await openWebView(onPasteToken);

    await userEvent.press(screen.getByRole('button', { name: 'Paste copied token' }));

    await waitFor(() => expect(onPasteToken).toHaveBeenCalledWith('copied-token'));
});
