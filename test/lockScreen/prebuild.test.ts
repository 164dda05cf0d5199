import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { XcodeProject } from '@bacons/xcode';
import { AndroidConfig } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { APP_DIRECTORY, MODULE_DIRECTORY, readNativeSource } from './nativeSources';

const NODE_MODULES_DIRECTORY = join(APP_DIRECTORY, '../../node_modules');
const PREBUILD_INPUTS = ['package.json', 'app.config.js', 'plugins', 'modules', 'targets', 'sources/assets/images'];
const projectDirectory = mkdtempSync(join(tmpdir(), 'cuelamp-prebuild-'));

async function runExpoTool(toolName, args, environment = {}) {
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [join(NODE_MODULES_DIRECTORY, 'expo/bin', toolName), ...args],
        {
            cwd: projectDirectory,
            env: {
                ...process.env,
                CI: '1',
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                APP_VARIANT: 'production',
                BUILD_NUMBER: '42',
                ...environment,
            },
        },
    );
    return stdout;
}

const readOutput = (path) => readFileSync(join(projectDirectory, path), 'utf8');
const readAppPlist = (fileName) => parsePlist(readOutput(`ios/Cuelamp/${fileName}`));

function readTargets() {
    const { targets } = XcodeProject.open(join(projectDirectory, 'ios/Cuelamp.xcodeproj/project.pbxproj')).rootObject
        .props;
    return targets.map(({ props }) => props);
}

function listPhaseFiles(target, phaseType) {
    const phase = target.buildPhases.find(({ props }) => props.isa === phaseType);
    return phase.props.files.map((buildFile) => buildFile.props.fileRef.props.path);
}

function listBuildSettings(target) {
    return target.buildConfigurationList.props.buildConfigurations.map(({ props }) => props.buildSettings);
}

async function readManifest(path) {
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
}

beforeAll(async () => {
    for (const path of PREBUILD_INPUTS)
        cpSync(join(APP_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
    symlinkSync(NODE_MODULES_DIRECTORY, join(projectDirectory, 'node_modules'));
    await runExpoTool('cli', ['prebuild', '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('iOS project', () => {
    test('has a widget extension under the bundle id of the app', () => {
        const [, extension] = readTargets();

        expect(extension.productType).toBe('com.apple.product-type.app-extension');
        for (const settings of listBuildSettings(extension)) {
            expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe('com.cuelamp.app.ShiftActivity');
            expect(parsePlist(readOutput(join('ios', settings.INFOPLIST_FILE))).NSExtension).toEqual({
                NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
            });
        }
    });

    test('builds the extension before the app', () => {
        const [app] = readTargets();

        expect(app.dependencies.map(({ props }) => props.target.props.name)).toEqual(['ShiftActivity']);
    });

    test("embeds the extension in the app's PlugIns directory, straight after its resources", () => {
        const [app] = readTargets();
        const resourcesIndex = app.buildPhases.findIndex(({ props }) => props.isa === 'PBXResourcesBuildPhase');

        expect(app.buildPhases[resourcesIndex + 1].props).toMatchObject({
            isa: 'PBXCopyFilesBuildPhase',
            dstSubfolderSpec: 13,
        });
        expect(listPhaseFiles(app, 'PBXCopyFilesBuildPhase')).toEqual(['ShiftActivity.appex']);
    });

    test('compiles the intent into both targets and the views into the extension only', () => {
        const [appFiles, extensionFiles] = readTargets().map((target) =>
            listPhaseFiles(target, 'PBXSourcesBuildPhase').map((path) => basename(path)),
        );

        expect(appFiles).toEqual(['AppDelegate.swift', 'EndShiftIntent.swift']);
        expect(extensionFiles).toEqual(
            expect.arrayContaining([
                'EndShiftIntent.swift',
                'ShiftActivityWidget.swift',
                'ShiftActivityAttributes.swift',
            ]),
        );
    });

    test('references only source files that exist', () => {
        const paths = listPhaseFiles(readTargets()[1], 'PBXSourcesBuildPhase');

        expect(paths.filter((path) => !existsSync(join(projectDirectory, 'ios', path)))).toEqual([]);
    });

    test('sets WIDGET_EXTENSION in the extension only', () => {
        const hasFlag = (settings) => String(settings.SWIFT_ACTIVE_COMPILATION_CONDITIONS).includes('WIDGET_EXTENSION');

        expect(readTargets().map((target) => listBuildSettings(target).map(hasFlag))).toEqual([
            [false, false],
            [true, true],
        ]);
    });

    test('requires iOS 17 in both targets', () => {
        const versions = readTargets()
            .flatMap(listBuildSettings)
            .map((settings) => Number(settings.IPHONEOS_DEPLOYMENT_TARGET));

        expect(versions).toEqual([17, 17, 17, 17]);
    });

    test("gives the extension the app's version and build number", () => {
        const { CFBundleShortVersionString, CFBundleVersion } = readAppPlist('Info.plist');
        const [, releaseSettings] = listBuildSettings(readTargets()[1]);

        expect(String(releaseSettings.MARKETING_VERSION)).toBe(CFBundleShortVersionString);
        expect([String(releaseSettings.CURRENT_PROJECT_VERSION), CFBundleVersion]).toEqual(['42', '42']);
    });

    test('has no undefined value in the entries of the extension', () => {
        expect(readOutput('ios/Cuelamp.xcodeproj/project.pbxproj').match(/.*ShiftActivity.*undefined.*/g)).toBeNull();
    });

    test('supports Live Activities', () => {
        expect(readAppPlist('Info.plist').NSSupportsLiveActivities).toBe(true);
    });

    test('has a purpose string only for the camera, photos and the local network', () => {
        const purposeStrings = Object.entries(readAppPlist('Info.plist')).filter(([key]) =>
            key.endsWith('UsageDescription'),
        );

        expect(Object.fromEntries(purposeStrings)).toEqual({
            NSCameraUsageDescription: expect.stringContaining('receipts'),
            NSPhotoLibraryUsageDescription: expect.stringContaining('receipt photos'),
            NSLocalNetworkUsageDescription: expect.stringContaining('studio’s server'),
        });
    });

    test('needs no entitlement', () => {
        expect(readAppPlist('Cuelamp.entitlements')).toEqual({});
    });

    test('ships a privacy manifest without tracking', () => {
        expect(listPhaseFiles(readTargets()[0], 'PBXResourcesBuildPhase')).toContain('Cuelamp/PrivacyInfo.xcprivacy');
        expect(readAppPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
    });

    test('gains no second extension when prebuild runs over it again', async () => {
        await runExpoTool('cli', ['prebuild', '--no-install', '--no-clean', '--platform', 'ios']);

        expect(readTargets().map(({ name }) => name)).toEqual(['Cuelamp', 'ShiftActivity']);
    });
});

describe('Android project', () => {
    const moduleManifestPath = join(MODULE_DIRECTORY, 'android/src/main/AndroidManifest.xml');
    const getName = (element) => element.$['android:name'];

    test('declares receivers that exist and are not exported', async () => {
        const [{ receiver: receivers }] = (await readManifest(moduleManifestPath)).application;

        expect(receivers.map(({ $ }) => $['android:exported'])).toEqual(['false', 'false']);
        for (const className of receivers.map((receiver) => getName(receiver).replace('com.cuelamp.lockscreen.', ''))) {
            expect(readNativeSource(`${className}.kt`)).toContain(`class ${className} : BroadcastReceiver()`);
        }
    });

    test('may restore the notification after a reboot', async () => {
        const manifest = await readManifest(moduleManifestPath);
        const [, restoreReceiver] = manifest.application[0].receiver;

        expect(restoreReceiver['intent-filter'][0].action.map(getName)).toContain(
            'android.intent.action.BOOT_COMPLETED',
        );
        expect(manifest['uses-permission'].map(getName)).toEqual([
            'android.permission.POST_NOTIFICATIONS',
            'android.permission.POST_PROMOTED_NOTIFICATIONS',
            'android.permission.RECEIVE_BOOT_COMPLETED',
        ]);
    });

    test('removes the microphone and overlay permissions', async () => {
        const manifest = await readManifest(join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));
        const removedPermissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove');

        expect(removedPermissions.map(getName)).toEqual(
            expect.arrayContaining(['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW']),
        );
    });

    test("raises AsyncStorage's size limit", () => {
        expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
    });
});

test.each(['apple', 'android'])('autolinking finds the native module for %s', async (platform) => {
    const { modules } = JSON.parse(await runExpoTool('autolinking', ['resolve', '--platform', platform, '--json']));

    expect(JSON.stringify(modules.find(({ packageName }) => packageName === 'shift-lock-screen'))).toContain(
        'ShiftLockScreenModule',
    );
});

test('the development variant has its own identifiers', async () => {
    const config = JSON.parse(await runExpoTool('cli', ['config', '--json'], { APP_VARIANT: 'development' }));

    expect(config).toMatchObject({
        scheme: 'cuelamp-dev',
        ios: { bundleIdentifier: 'com.cuelamp.app.dev' },
        android: { package: 'com.cuelamp.app.dev' },
    });
});
