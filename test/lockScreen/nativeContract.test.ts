import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { HEADERS, shiftClockOutEdit } from '@cuelamp/core';
import * as SecureStore from 'expo-secure-store';
import { describe, expect, vi } from 'vitest';
import { secureTokenStore } from '@/device/secureTokenStore';
import { shiftLockScreenModule } from '../../packages/cuelamp-app/modules/shift-lock-screen';
import { MODULE_DIRECTORY, readNativeSource } from './nativeSources';
import { test } from './phoneTest';

vi.mock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    setItemAsync: vi.fn(),
    deleteItemAsync: vi.fn(),
}));
vi.mock('../../packages/cuelamp-app/modules/shift-lock-screen', () => ({
    shiftLockScreenModule: { setTokenCopy: vi.fn(async () => undefined) },
}));

function listMatches(source, pattern) {
    return [...source.matchAll(pattern)].map((match) => match[1]).sort();
}

/** Returns the text from `opening` to the next blank line. */
function readDeclaration(fileName, opening) {
    const source = readNativeSource(fileName);
    return source.slice(source.indexOf(opening)).split('\n\n')[0];
}

const listSwiftFields = (fileName, typeName) =>
    listMatches(readDeclaration(fileName, `struct ${typeName}:`), /(?:let|var) (\w+):/g);
const listKotlinKeys = (fileName, opening) =>
    listMatches(readDeclaration(fileName, opening), /\.(?:get\w+|put)\("(\w+)"/g);

describe('token', () => {
    const packageDirectory = dirname(createRequire(import.meta.url).resolve('expo-secure-store/package.json'));
    const librarySource = readFileSync(join(packageDirectory, 'ios/SecureStoreModule.swift'), 'utf8');
    const readerSource = readNativeSource('KeychainTokenReader.swift');

    test("Swift queries expo-secure-store's keychain service", () => {
        const [, defaultService] = /var service = options\.keychainService \?\? "(\w+)"/.exec(librarySource);
        const [, suffix] = /service\.append\(":\\\(requireAuthentication \? "auth" : "([\w-]+)"\)"\)/.exec(
            librarySource,
        );

        expect(readerSource).toContain(`service = "${defaultService}:${suffix}"`);
    });

    test("Swift queries expo-secure-store's keychain attributes", () => {
        const attributePattern = /(kSec(?:Class|Attr\w+) as String: \w+|let encodedKey = .+)/g;
        const libraryAttributes = listMatches(librarySource, attributePattern);

        expect(libraryAttributes).toHaveLength(5);
        expect(listMatches(readerSource, attributePattern)).toEqual(libraryAttributes);
    });

    test('expo-secure-store stores the value as plain UTF-8', () => {
        expect(librarySource).toMatch(
            /let valueData = value\.data\(using: \.utf8\)\s+setItemQuery\[kSecValueData as String\] = valueData/,
        );
    });

    test('the app writes the key that Swift reads, readable while the phone is locked', async () => {
        const [, swiftKey] = /let key = "(.+)"/.exec(readerSource);

        await secureTokenStore.writeToken('secret');

        expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(swiftKey, 'secret', {
            keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
        });
    });

    test("Android's copy follows sign-in and sign-out", async () => {
        await secureTokenStore.writeToken('secret');
        await secureTokenStore.clearToken();

        expect(shiftLockScreenModule.setTokenCopy.mock.calls.slice(-2)).toEqual([['secret'], [null]]);
    });
});

describe('values that cross to native code', () => {
    test.for([
        ['ShiftDisplay', 'ShiftDisplay.swift', 'class ShiftDisplay(', (display) => display],
        ['ShiftContent', 'ShiftActivityAttributes.swift', 'class ShiftContent(', (display) => display.content],
        ['ClockOutRequest', 'ShiftDisplay.swift', 'fun parseRequest(', (display) => display.request],
    ])(
        '%s has the fields that Swift and Kotlin read',
        async ([typeName, swiftFileName, kotlinOpening, selectValue], { phone }) => {
            await phone.clockIn();

            const fields = Object.keys(selectValue(JSON.parse(JSON.stringify(phone.getDisplays()[0].display)))).sort();

            expect(listSwiftFields(swiftFileName, typeName)).toEqual(fields);
            expect(listKotlinKeys('ShiftDisplay.kt', kotlinOpening)).toEqual(fields);
        },
    );

    test.for(['ClockOutSender.swift', 'ClockOutSender.kt'])("%s uses the API's method and header names", (fileName) => {
        const literals = listMatches(readNativeSource(fileName), /"([\w-]+)"/g);

        expect(literals).toEqual(
            [shiftClockOutEdit.method, 'authorization', HEADERS.editedAt, HEADERS.serverTime].sort(),
        );
    });
});

describe('values that come back', () => {
    const typeSource = readFileSync(join(MODULE_DIRECTORY, '../../sources/device/lockScreen.ts'), 'utf8');
    const readInterface = (name) => new RegExp(`interface ${name} \\{[^}]+`).exec(typeSource)[0];

    test.for([
        ['DisplayStatus', 'fun encodeStatus('],
        ['OutboxEntry', 'fun encodeEntry('],
    ])('Swift and Kotlin write every field of %s', ([typeName, kotlinOpening]) => {
        const fields = listMatches(readInterface(typeName), /^ {4}(\w+):/gm);

        expect(listSwiftFields('ShiftDisplay.swift', typeName)).toEqual(expect.arrayContaining(fields));
        expect(listKotlinKeys('ShiftLockScreenModule.kt', kotlinOpening)).toEqual(fields);
    });

    test('Swift and Kotlin have the same display states', () => {
        const states = listMatches(readInterface('DisplayStatus'), /'(\w+)'/g);

        expect(
            /case (.+)/.exec(readDeclaration('ShiftDisplay.swift', 'enum DisplayState'))[1].split(', ').sort(),
        ).toEqual(states);
        expect(listMatches(readDeclaration('DisplayStore.kt', 'enum class DisplayState'), /"(\w+)"/g)).toEqual(states);
    });
});

test('each native module defines the functions that TypeScript declares', () => {
    const declaration = readFileSync(join(MODULE_DIRECTORY, 'index.ts'), 'utf8');
    const listFunctions = (fileName) => listMatches(readNativeSource(fileName), /AsyncFunction(?:<\w+>)?\("(\w+)"/g);

    expect(listFunctions('ShiftLockScreenModule.swift')).toEqual(listMatches(declaration, /^ {4}(\w+)\(/gm));
    expect(listFunctions('ShiftLockScreenModule.kt')).toEqual(listMatches(declaration, /^ {4}(\w+)\??\(/gm));
});
