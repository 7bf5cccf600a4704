import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
import TabBar from './TabBar';

/** The stack navigator's `layout`. In a wide window it keeps the tabs beside every screen. */
export default function SideBarLayout({ state, navigation, tabRoutes, children }) {
    const isWide = useIsWide();
    const insets = useSafeAreaInsets();
    return (
        <View style={styles.layout}>
            {isWide && (
                <TabBar
                    isSideBar
                    insets={insets}
                    tabRoutes={tabRoutes}
                    selectedName={getFocusedRouteNameFromRoute(state.routes[0]) ?? tabRoutes[0].name}
                    onSelect={(screen) => navigation.navigate('Tabs', { screen }, { pop: true })}
                />
            )}
            <View style={styles.content}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    layout: { flex: 1, flexDirection: 'row' },
    content: { flex: 1 },
});
