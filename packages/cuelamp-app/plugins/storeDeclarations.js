// What the app declares to the App Store and Google Play. sources/text/privacy.ts tells users the same.

/** The required-reason APIs that React Native and the Expo packages use, with the reasons in their own manifests. */
const ACCESSED_API_REASONS = {
    UserDefaults: ['CA92.1'],
    FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
    DiskSpace: ['E174.1', '85F4.1'],
    SystemBootTime: ['35F9.1'],
};

/** What the app sends to the studio's server. */
const COLLECTED_DATA_TYPES = [
    'Name',
    'EmailAddress',
    'PhoneNumber',
    'UserID',
    'PhotosorVideos',
    'OtherFinancialInfo',
    'OtherUserContent',
];

const IOS_PRIVACY_MANIFEST = {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
};

/** Permissions that the project template or a library declares for a feature that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

module.exports = { IOS_PRIVACY_MANIFEST, UNUSED_ANDROID_PERMISSIONS };
