import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { clearTarget, openTarget, useNavigationTargetStore } from '../context/navigationTargetStore';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { useSwitchViewer, useViewers } from '../hooks/useViewers';
import { getRoutes } from './routeTable';

function openRoute(navigation, view, { name, params = {} }) {
    const { tabRoutes, stackRoutes } = getRoutes(view);
    const currentRoute = navigation.getCurrentRoute();
    if (currentRoute.name === name && shallow(currentRoute.params ?? {}, params)) return;
    if (tabRoutes.some((route) => route.name === name)) {
        navigation.dispatch(CommonActions.navigate('Tabs', { screen: name, params }, { pop: true }));
    } else if (stackRoutes.some((route) => route.name === name)) {
        // A push leaves whatever was being typed on the screen below.
        navigation.dispatch(StackActions.push(name, params));
    }
}

/** Opens a tapped notification's screen, after switching to its child. `navigation` is null until it is ready. */
export function useNotificationTaps(navigation) {
    const { pushGateway } = useServices();
    const viewer = useViewer();
    const viewers = useViewers().data?.viewers;
    const switchViewer = useSwitchViewer();
    const target = useNavigationTargetStore((state) => state.target);

    useEffect(() => pushGateway.onReceive(openTarget), [pushGateway]);

    useEffect(() => {
        if (!target || !navigation || !viewers) return;
        const targetViewer = [viewer, ...viewers].find(({ key }) => target.viewerKeys.includes(key));
        if (targetViewer && targetViewer !== viewer) {
            // The switch mounts a new navigator, which finds the target still pending.
            switchViewer(targetViewer.key);
            return;
        }
        clearTarget();
        if (targetViewer) openRoute(navigation, viewer.view, target.route);
    }, [target, navigation, viewer, viewers, switchViewer]);
}
