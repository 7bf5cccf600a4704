import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../src/navigation/routeTable';
import { requireDirectory } from '../jest/requireDirectory';
import { renderApp } from './support/renderApp';

const ROWS = requireDirectory(__dirname, 'subjects').flatMap((subject) => subject.default);

test('every route has a row in test/screens/subjects', () => {
    const testedNames = ROWS.map((row) => row.route);
    expect(ROUTES.map((route) => route.name).filter((name) => !testedNames.includes(name))).toEqual([]);
});

test.each(ROWS)(
    '$route renders natively for $userId and shows $expectedText',
    async ({ route, expectedText, ...options }) => {
        await renderApp(options);
        expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
    },
);
