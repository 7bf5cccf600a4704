import { describeError } from '../../utils/describeError';
import { createLazyAuthService } from '../lazyAuth';

const EMAIL = 'maryam@example.com';

function createLoadedService() {
    const unsubscribe = jest.fn();
    return { unsubscribe, watchUser: jest.fn(() => unsubscribe), sendSignInLink: jest.fn() };
}

test('concurrent calls create the service once', async () => {
    const createService = jest.fn().mockResolvedValue(createLoadedService());
    const auth = createLazyAuthService(createService);

    await Promise.all([auth.loadService(), auth.sendSignInLink(EMAIL)]);

    expect(createService).toHaveBeenCalledTimes(1);
});

test('a failed download is reported as a network error', async () => {
    const auth = createLazyAuthService(jest.fn().mockRejectedValue(new Error('timeout')));

    const error = await auth.sendSignInLink(EMAIL).catch((rejection) => rejection);

    expect(describeError(error)).toMatch(/couldn’t connect/);
});

test('a listener added before a failed download is subscribed by the next successful one', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const service = createLoadedService();
    const auth = createLazyAuthService(
        jest.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue(service),
    );
    const listener = jest.fn();
    auth.watchUser(listener);
    await expect(auth.loadService()).rejects.toThrow('timeout');

    await auth.sendSignInLink(EMAIL);

    expect(service.watchUser).toHaveBeenCalledWith(listener);
});

test('a listener removed during the download is unsubscribed', async () => {
    const service = createLoadedService();
    const auth = createLazyAuthService(async () => service);

    await auth.watchUser(jest.fn())();

    expect(service.unsubscribe).toHaveBeenCalledTimes(1);
});
