const path = require('node:path');
const { version } = require('./package.json');
const { IOS_PRIVACY_MANIFEST, UNUSED_ANDROID_PERMISSIONS } = require('./plugins/storeDeclarations');

const VARIANTS = {
    development: { name: 'Cuelamp Dev', identifier: 'com.cuelamp.app.dev', scheme: 'cuelamp-dev' },
    production: { name: 'Cuelamp', identifier: 'com.cuelamp.app', scheme: 'cuelamp' },
};
const { name, identifier, scheme } = VARIANTS[process.env.APP_VARIANT ?? 'production'];
const buildNumber = process.env.BUILD_NUMBER ?? '1';

function getImagePath(fileName) {
    return path.join(__dirname, 'sources/assets/images', fileName);
}

module.exports = {
    name,
    slug: 'cuelamp',
    version,
    scheme,
    userInterfaceStyle: 'automatic',
    icon: getImagePath('icon.png'),
    ios: {
        bundleIdentifier: identifier,
        buildNumber,
        appleTeamId: process.env.APPLE_TEAM_ID,
        // A Live Activity can have buttons from iOS 17.
        deploymentTarget: '17.0',
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        privacyManifests: IOS_PRIVACY_MANIFEST,
        infoPlist: {
            NSLocalNetworkUsageDescription: 'Cuelamp connects to your studio’s server when it is on this network.',
        },
    },
    android: {
        package: identifier,
        versionCode: Number(buildNumber),
        allowBackup: false,
        blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
        adaptiveIcon: {
            foregroundImage: getImagePath('icon-adaptive.png'),
            monochromeImage: getImagePath('icon-monochrome.png'),
            backgroundColor: '#111114',
        },
    },
    web: { output: 'single', favicon: getImagePath('favicon.png') },
    plugins: [
        './plugins/withShiftActivity',
        './plugins/withoutPushEntitlement',
        ['./plugins/withAsyncStorageSize', { sizeMb: 512 }],
        ['expo-notifications', { icon: getImagePath('icon-notification.png'), color: '#F0392B' }],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-image-picker',
            {
                cameraPermission: 'Cuelamp uses the camera to photograph receipts for your studio’s books.',
                photosPermission: 'Cuelamp opens the receipt photos that you choose for your studio’s books.',
                microphonePermission: false,
            },
        ],
        [
            'expo-splash-screen',
            {
                image: getImagePath('splash-light.png'),
                imageWidth: 160,
                backgroundColor: '#F2F2F7',
                dark: { image: getImagePath('splash-dark.png'), backgroundColor: '#0E0E11' },
            },
        ],
    ],
};
