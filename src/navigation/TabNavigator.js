import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import Column from '../components/common/Column';
import ErrorBoundary from '../components/common/ErrorBoundary';
import BadgeCelebration from '../components/progress/BadgeCelebration';
import RemembranceSync from '../components/remembrance/RemembranceSync';
import { TabContext } from '../context/TabContext';
import { useViewer } from '../context/ViewerContext';
import { useIsWide } from '../hooks/useIsWide';
import { getRoutes } from './routeTable';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

function TabScene({ children }) {
    // A browser keeps hidden tabs in the page, where the keyboard could otherwise reach their controls.
    const isFocused = useIsFocused();
    return (
        <TabContext value>
            <Column isFlexible gap="none" inert={!isFocused}>
                <ErrorBoundary>{children}</ErrorBoundary>
            </Column>
        </TabContext>
    );
}

const renderScreenLayout = ({ children }) => <TabScene>{children}</TabScene>;

export default function TabNavigator() {
    const { view } = useViewer();
    const { tabRoutes } = getRoutes(view);
    const hasSideBar = useIsWide();
    const renderTabBar = ({ state, navigation, insets }) =>
        hasSideBar ? null : (
            <TabBar
                tabRoutes={tabRoutes}
                selectedName={state.routes[state.index].name}
                onSelect={navigation.navigate}
                insets={insets}
            />
        );
    return (
        <>
            <Tab.Navigator
                backBehavior="history"
                screenLayout={renderScreenLayout}
                screenOptions={{ headerShown: false }}
                tabBar={renderTabBar}
            >
                {tabRoutes.map(({ name, getComponent }) => (
                    <Tab.Screen key={name} name={name} getComponent={getComponent} />
                ))}
            </Tab.Navigator>
            {view === 'student' && <RemembranceSync />}
            {view === 'student' && <BadgeCelebration />}
        </>
    );
}
