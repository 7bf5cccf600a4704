import { View } from 'react-native';
import { createSortableId } from '../../../src/utils/sortableId';
import { createMemoryPushGateway } from '../../support/memoryPushGateway';

const createAsyncMock = (result) => jest.fn(async () => result);
const createSubscriptionMock = () => jest.fn(() => jest.fn());

/** Recording stand-ins for every service but the backend. */
export function createDeviceServices() {
    return {
        auth: {
            watchUser: createSubscriptionMock(),
            sendSignInLink: createAsyncMock(),
            isSignInLink: jest.fn(() => true),
            signInWithLink: createAsyncMock(),
            signOut: createAsyncMock(),
        },
        backgroundTask: { register: createAsyncMock(), unregister: createAsyncMock() },
        camera: {
            CameraView: (props) => <View testID="camera" {...props} />,
            prepareCamera: createAsyncMock(true),
        },
        clipboard: { copyText: createAsyncMock() },
        createId: () => createSortableId('test'),
        display: { keepScreenAwake: createSubscriptionMock(), keepScreenBright: createSubscriptionMock() },
        files: {
            deleteExportFiles: createAsyncMock(),
            shareFile: createAsyncMock(),
            shareText: createAsyncMock('shared'),
        },
        haptics: { playHaptic: jest.fn() },
        links: {
            watchUrls: createSubscriptionMock(),
            clearLaunchUrl: jest.fn(),
            openUrl: createAsyncMock(),
            openSystemSettings: jest.fn(),
        },
        locale: { getDeviceTimeZone: () => 'Europe/London' },
        network: { watchConnection: createSubscriptionMock(), watchForeground: createSubscriptionMock() },
        outputFile: {
            createOutputFile: jest.fn(() => ({
                writeBytes: jest.fn(),
                share: createAsyncMock(),
                discard: jest.fn(),
            })),
        },
        printer: { printHtml: createAsyncMock() },
        pushGateway: createMemoryPushGateway(),
    };
}
