export function readSettings() {
    // Expo inlines a variable only where it is written out as process.env.NAME.
    const variables = {
        EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
        EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
        EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
        EXPO_PUBLIC_SIGN_IN_HANDOVER_URL: process.env.EXPO_PUBLIC_SIGN_IN_HANDOVER_URL,
    };
    return {
        missingNames: Object.keys(variables).filter((name) => !variables[name]),
        settings: {
            firebase: {
                apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
                authDomain: variables.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
                projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
                appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
            },
            handoverUrl: variables.EXPO_PUBLIC_SIGN_IN_HANDOVER_URL,
        },
    };
}
