const path = require('node:path');

// Absolute, so that dev/app.config.js can re-export this file.
const resolveAsset = (fileName) => path.join(__dirname, 'assets', fileName);

const BRAND_COLOR = '#1E4FA3';
const APPLICATION_ID = 'app.rehal';

module.exports = {
    name: 'Rehal',
    slug: 'rehal',
    scheme: 'rehal',
    version: require('./package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: true,
        infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: { foregroundImage: resolveAsset('adaptive-icon.png'), backgroundColor: BRAND_COLOR },
        // Without it, Android may deliver a prayer reminder an hour late.
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        // expo-brightness declares this for system-wide brightness. Rehal changes only its own window's.
        blockedPermissions: ['android.permission.WRITE_SETTINGS'],
    },
    web: { favicon: resolveAsset('favicon.png'), lang: 'en-GB', output: 'single' },
    locales: {
        ar: {
            ios: {
                CFBundleDisplayName: 'رِحال',
                NSCameraUsageDescription: 'يستخدم رِحال الكاميرا لمسح رموز حضور الطلاب.',
            },
            android: { app_name: 'رِحال' },
        },
    },
    plugins: [
        [
            'expo-camera',
            {
                cameraPermission: 'Rehal uses the camera to scan pupils’ attendance codes.',
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
        [
            'expo-splash-screen',
            {
                image: resolveAsset('splash-icon.png'),
                imageWidth: 120,
                backgroundColor: '#F1F6FD',
                dark: { backgroundColor: '#0B1222' },
            },
        ],
        ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR }],
        '@react-native-community/datetimepicker',
        'expo-background-task',
        'expo-font',
        // `supportsRTL` stays unset: on iOS it would reset the direction to the device's at each start.
        ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ],
};
