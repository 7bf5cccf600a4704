export const PROJECT_ID = 'demo-rehal';

const SERVICE_NAMES = [
    'app',
    'auth',
    'firestore',
    'functions',
    'sampleSchool',
    'firestoreWebsocket',
    'hub',
    'logging',
    'eventarc',
    'tasks',
];

/** The services take consecutive ports from the app's, so the app finds them from its own address. */
export function getPorts(appPort) {
    return Object.fromEntries(SERVICE_NAMES.map((name, index) => [name, appPort + index]));
}

export function getTestPorts() {
    return getPorts(Number(process.env.REHAL_TEST_PORT ?? 8181));
}
