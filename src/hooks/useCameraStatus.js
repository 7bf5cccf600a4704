import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** `status` is 'preparing', 'ready' or 'unavailable'. It is checked again each time `isActive` turns true. */
export function useCameraStatus(isActive) {
    const { camera } = useServices();
    const [status, setStatus] = useState('preparing');
    const lastCheckRef = useRef(null);

    useEffect(() => {
        if (!isActive) return;
        // Android's permission prompt sends the app to the background, so prompting on each return would loop.
        const checkCamera = async (lastCheck) =>
            (await lastCheck) || camera.prepareCamera({ mayPrompt: !lastCheck });
        lastCheckRef.current = checkCamera(lastCheckRef.current).catch(() => false);
        lastCheckRef.current.then((isUsable) => setStatus(isUsable ? 'ready' : 'unavailable'));
    }, [camera, isActive]);

    return { status, reportFailure: () => setStatus('unavailable') };
}
