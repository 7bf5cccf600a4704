import * as Linking from 'expo-linking';
import { clearLaunchUrl, watchUrls } from '../links';

jest.mock('expo-linking', () => {
    const getLinkingURL = jest.fn();
    return {
        getLinkingURL,
        clearInitialURL: () => getLinkingURL.mockReturnValue(null),
        addEventListener: jest.fn(),
    };
});

function listReportedUrls() {
    const urls = [];
    watchUrls((url) => urls.push(url));
    return urls;
}

beforeEach(() => {
    Linking.getLinkingURL.mockReturnValue('rehal://sign-in?oobCode=first');
    clearLaunchUrl();
});

test('a cleared launch URL is not replayed', () => {
    expect(listReportedUrls()).toEqual([]);
});

test('a link that launches a new Android activity in the same process is reported', () => {
    Linking.getLinkingURL.mockReturnValue('rehal://sign-in?oobCode=second');
    expect(listReportedUrls()).toEqual(['rehal://sign-in?oobCode=second']);
});
