import { HEADERS } from '@cuelamp/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { Linking } from 'react-native';
import { uploadFile } from '@/device/fileUpload';
import { fetchWithNode } from '../../../../../test/native/nodeFetch';
import { createPhone, renderApp } from '../../../../../test/native/renderApp';

jest.mock('expo-image-picker', () => ({
    requestCameraPermissionsAsync: async () => ({ granted: false }),
    requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('@/device/fileUpload', () => ({ uploadFile: jest.fn() }));

const { url, scenes } = JSON.parse(process.env.SAMPLE_SERVER);
const GRANTED_CONSENT = { readerName: 'Local Reader', grantedAt: '2027-01-04T12:00:00.000Z' };
const PDF_ASSET = { uri: 'file:///invoice.pdf', name: 'invoice.pdf', mimeType: 'application/pdf', size: 80_000 };

/** Answers the consent request here, because the sample studio is shared and must not change. */
function openReceipts(consent = GRANTED_CONSENT) {
    const headers = { [HEADERS.serverTime]: new Date().toISOString() };
    globalThis.fetch = async (requestUrl, options) =>
        requestUrl.endsWith('/receipt-consent')
            ? new Response(JSON.stringify(consent), { headers })
            : fetchWithNode(requestUrl, options);
    const { token, storedEntries } = scenes.find(({ name }) => name === 'receipts-list');
    renderApp(createPhone(url, token, storedEntries), '/receipts');
}

async function pressButton(name) {
    fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function chooseDocument(asset) {
    getDocumentAsync.mockResolvedValue({ assets: [asset] });
    await pressButton('Choose file');
}

beforeEach(() => {
    uploadFile.mockReset().mockRejectedValue(new Error('Network request failed'));
});

test.each([
    ['Capture', 'Camera access is off'],
    ['Photos', 'Photo access is off'],
])('%s without permission shows how to enable it and keeps Choose file', async (buttonName, expectedTitle) => {
    openReceipts();
    Linking.openSettings.mockClear();

    await pressButton(buttonName);
    await pressButton('Open Settings');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
});

test('a HEIC photo is resized and uploaded as a JPEG', async () => {
    const image = {
        width: 3000,
        height: 4000,
        release: jest.fn(),
        saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }),
    };
    const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
    ImageManipulator.manipulate.mockReturnValue(context);
    openReceipts();

    await chooseDocument({ uri: 'file:///photo.heic', name: 'photo.heic', mimeType: 'image/heic', size: 2_000_000 });

    await waitFor(() => expect(uploadFile).toHaveBeenCalled());
    expect(context.resize).toHaveBeenCalledWith({ width: 2100 });
    expect(uploadFile.mock.lastCall[0].file).toEqual({ uri: 'file:///converted.jpeg', mimeType: 'image/jpeg' });
});

test('an upload shows its progress until it is canceled', async () => {
    uploadFile.mockImplementation(({ onProgress, signal }) => {
        onProgress(0.4);
        return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    });
    openReceipts();
    await chooseDocument(PDF_ASSET);
    await screen.findByText('40%');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Capture' })).toBeOnTheScreen();
    expect(screen.queryByText('The receipt wasn’t added')).not.toBeOnTheScreen();
});

test("a 503 shows the server's message and offers a retry", async () => {
    uploadFile.mockResolvedValue({ status: 503, body: '{"code":"storage_unavailable","message":"Storage is down."}' });
    openReceipts();

    await chooseDocument(PDF_ASSET);

    expect(await screen.findByText('Storage is down.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('without a reader, the manual form opens with the reason and nothing is uploaded', async () => {
    openReceipts({ readerName: null, grantedAt: null });

    await chooseDocument(PDF_ASSET);

    expect(await screen.findByText('No receipt reader is set up on this server.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total')).toBeOnTheScreen();
    expect(uploadFile).not.toHaveBeenCalled();
});
