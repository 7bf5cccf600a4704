import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ErrorBoundary from '../components/common/ErrorBoundary';
import { useViewer } from '../context/ViewerContext';
import { getDirection } from '../i18n/i18n';
import { useTheme } from '../theme/useTheme';
import { buildLinking, getRoutes } from './routeTable';
import SideBarLayout from './SideBarLayout';
import TabNavigator from './TabNavigator';
import { useNotificationTaps } from './useNotificationTaps';

const Stack = createStackNavigator();

// Without `flex`, a card in the browser grows with its content and its footer scrolls away.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const renderScreenLayout = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

function buildNavigationTheme({ isDark, colors }) {
    const { page: background, line: border, card, primary, text } = colors;
    return {
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background, border, card, primary, text },
    };
}

export default function AppNavigator() {
    const { t } = useTranslation();
    const { view } = useViewer();
    const theme = useTheme();
    const routes = useMemo(() => getRoutes(view), [view]);
    const linking = useMemo(() => buildLinking(routes), [routes]);
    const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
    const navigationRef = useNavigationContainerRef();
    const [isReady, setIsReady] = useState(false);
    useNotificationTaps(isReady ? navigationRef : null);
    return (
        <NavigationContainer
            ref={navigationRef}
            onReady={() => setIsReady(true)}
            direction={getDirection()}
            linking={linking}
            theme={navigationTheme}
            documentTitle={{ formatter: () => t('common.appName') }}
        >
            <Stack.Navigator
                screenOptions={SCREEN_OPTIONS}
                screenLayout={renderScreenLayout}
                layout={(props) => <SideBarLayout {...props} tabRoutes={routes.tabRoutes} />}
            >
                <Stack.Screen name="Tabs" component={TabNavigator} />
                {routes.stackRoutes.map(({ name, getComponent }) => (
                    <Stack.Screen key={name} name={name} getComponent={getComponent} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
