import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp, createMissingSettingsApp } from '../../App';
import { readSettings } from '../../src/config/settings';
import { createDeviceServices } from './support/deviceServices';
import { flushUpdates } from './support/renderApp';

const LINK = 'rehal://sign-in?apiKey=key&oobCode=code&mode=signIn';

async function renderSignIn() {
    const services = createDeviceServices();
    const App = createApp(services);
    render(<App />);
    await flushUpdates();
    return services;
}

async function requestLink(text) {
    fireEvent.changeText(screen.getByLabelText('E-mail address'), text);
    fireEvent.press(screen.getByRole('button', { name: 'Send me a sign-in link' }));
    await flushUpdates();
}

async function openLink({ links }) {
    act(() => links.watchUrls.mock.calls[0][0](LINK));
    await flushUpdates();
}

test('a link that opens the app signs in with the pending address', async () => {
    const services = await renderSignIn();
    await requestLink(' Amina@Example.com ');
    await openLink(services);
    expect(services.auth.signInWithLink).toHaveBeenCalledWith('amina@example.com', LINK);
});

test('a link from another device asks for its address while Firebase Auth is still loading', async () => {
    const services = await renderSignIn();
    services.auth.isSignInLink.mockReturnValue(new Promise(() => {}));
    await openLink(services);
    expect(screen.getByText('Confirm your e-mail address')).toBeOnTheScreen();
});

test('a garbled link from another device returns to the form that sends one', async () => {
    const services = await renderSignIn();
    services.auth.isSignInLink.mockResolvedValue(false);
    await openLink(services);
    fireEvent.changeText(screen.getByLabelText('E-mail address'), 'amina@example.com');
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    await flushUpdates();
    expect(screen.getByText(/isn’t a complete sign-in link/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send me a sign-in link' })).toBeOnTheScreen();
});

test('a mistyped address is explained and not sent', async () => {
    const { auth } = await renderSignIn();
    await requestLink('amina@example');
    expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
    expect(auth.sendSignInLink).not.toHaveBeenCalled();
});

test('an expired link says so and offers a new one', async () => {
    const services = await renderSignIn();
    services.auth.signInWithLink.mockRejectedValue({ code: 'auth/expired-action-code' });
    await requestLink('amina@example.com');
    await openLink(services);
    expect(screen.getByText(/^That link has expired/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new link' })).toBeOnTheScreen();
});

test.each([
    ['auth/quota-exceeded', /all the sign-in e-mails it can today/],
    ['auth/too-many-requests', /Too many sign-ins from this network/],
])('%s has its own message', async (code, expectedText) => {
    const { auth } = await renderSignIn();
    auth.sendSignInLink.mockRejectedValue({ code });
    await requestLink('amina@example.com');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a build without its settings names each missing one', async () => {
    jest.replaceProperty(process, 'env', { NODE_ENV: 'test' });
    const App = createMissingSettingsApp(readSettings().missingNames);
    render(<App />);
    await flushUpdates();
    expect(screen.getAllByText(/^EXPO_PUBLIC_/)).toHaveLength(5);
});
