import { readFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { createApp } from '../../App';
import { createDeviceServices } from './support/deviceServices';
import { pressButton } from './support/interactions';
import { flushUpdates, renderApp } from './support/renderApp';

const DOCUMENTED_PARAGRAPHS = readFileSync('docs/privacy.md', 'utf8')
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'));

const listShownParagraphs = () =>
    screen.getAllByTestId('privacy-paragraph').map(({ props }) => props.children);

test('Profile leads to the text of docs/privacy.md', async () => {
    await renderApp({ userId: 'student', path: 'profile' });
    await pressButton(/^Privacy/);
    expect(listShownParagraphs()).toEqual(DOCUMENTED_PARAGRAPHS);
});

test('the text can be read before signing in', async () => {
    const App = createApp(createDeviceServices());
    render(<App />);
    await flushUpdates();
    await pressButton('Privacy');
    expect(listShownParagraphs()).toEqual(DOCUMENTED_PARAGRAPHS);
});

test('the text can be read before joining an institution', async () => {
    await renderApp({ userId: 'newcomer' });
    await pressButton('Privacy');
    expect(listShownParagraphs()).toEqual(DOCUMENTED_PARAGRAPHS);
});
