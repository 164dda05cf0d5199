const path = require('node:path');
const { version } = require('./package.json');

const VARIANTS = {
    development: { name: 'Cuelamp Dev', identifier: 'com.cuelamp.app.dev', scheme: 'cuelamp-dev' },
    production: { name: 'Cuelamp', identifier: 'com.cuelamp.app', scheme: 'cuelamp' },
};
const { name, identifier, scheme } = VARIANTS[process.env.APP_VARIANT ?? 'production'];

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
    ios: { bundleIdentifier: identifier, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
        package: identifier,
        adaptiveIcon: {
            foregroundImage: getImagePath('icon-adaptive.png'),
            monochromeImage: getImagePath('icon-monochrome.png'),
            backgroundColor: '#111114',
        },
    },
    web: { output: 'single', favicon: getImagePath('favicon.png') },
    plugins: [
        'expo-secure-store',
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
