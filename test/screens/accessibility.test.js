import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { buildLinking, getRoutes, ROUTES } from '../../src/navigation/routeTable';
import { requireDirectory } from '../jest/requireDirectory';
import { ROUTE_ROWS_BY_VIEW } from '../support/browser/routeRows';
import { renderApp } from './support/renderApp';

const SCREEN_ROWS = requireDirectory(__dirname, 'subjects').flatMap((subject) => subject.default);
const CONTROL_TYPES = ['TextInput', 'RCTSwitch'];

const isHostElement = (element) => typeof element.type === 'string';
const isControl = (element) =>
    isHostElement(element) && (Boolean(element.props.onClick) || CONTROL_TYPES.includes(element.type));

function hasAccessibleAncestor({ parent }) {
    if (!parent) return false;
    return (isHostElement(parent) && Boolean(parent.props.accessible)) || hasAccessibleAncestor(parent);
}

test('the axe test has a path to every route', () => {
    const checkedNames = Object.entries(ROUTE_ROWS_BY_VIEW).flatMap(([view, rows]) => {
        const { config } = buildLinking(getRoutes(view));
        return rows.map(({ path }) => findFocusedRoute(getStateFromPath(path, config)).name);
    });
    expect(ROUTES.map(({ name }) => name).filter((name) => !checkedNames.includes(name))).toEqual([]);
});

// VoiceOver treats an `accessible` view as one element, and cannot reach a control inside it.
test.each(SCREEN_ROWS)(
    '$route hides no control from VoiceOver',
    async ({ route, expectedText, ...options }) => {
        await renderApp(options);
        const controls = screen.root.findAll(isControl);
        expect(controls).not.toHaveLength(0);
        expect(
            controls.filter(hasAccessibleAncestor).map(({ props }) => props.accessibilityLabel ?? props.role),
        ).toEqual([]);
    },
);
