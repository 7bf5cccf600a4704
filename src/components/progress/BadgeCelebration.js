import { listEarnedBadges } from '@rehal/functions/domain/progress/badges';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useViewer } from '../../context/ViewerContext';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useProgress } from '../../hooks/useProgress';

export const CELEBRATION_DURATION_MS = 4000;

/** A badge is saved as seen when its banner opens, and leaves the queue when the banner closes. */
function CelebrationQueue({ badges, seenCodes, setSeenCodes }) {
    const { haptics } = useServices();
    const isVisible = useIsVisible();
    const [finishedCodes, setFinishedCodes] = useState(seenCodes);
    const badge = isVisible ? badges.find(({ code }) => !finishedCodes.includes(code)) : undefined;
    const code = badge?.code;

    const markSeen = useEffectEvent(() => {
        haptics.playHaptic('success');
        setSeenCodes((codes) => [...codes, code]);
    });
    useEffect(() => {
        if (!code) return undefined;
        markSeen();
        const finishBadge = () => setFinishedCodes((codes) => [...codes, code]);
        const timer = setTimeout(finishBadge, CELEBRATION_DURATION_MS);
        return () => {
            clearTimeout(timer);
            finishBadge();
        };
    }, [code]);

    if (!badge) return null;
    // An inline require, because nothing else needs Reanimated at start-up.
    const CelebrationBanner = require('./CelebrationBanner').default;
    return <CelebrationBanner key={code} badge={badge} />;
}

/** Celebrates each new badge over the tabs. It waits while another screen, such as My QR, covers them. */
export default function BadgeCelebration() {
    const { studentId } = useViewer();
    const { data: progress, isStale } = useProgress(studentId);
    const [seenCodes, setSeenCodes] = useDeviceRecord(`seenBadges/${studentId}`);

    useEffect(() => {
        // The badges in this device's first answer from the server are not new.
        if (!seenCodes && progress && !isStale) setSeenCodes(Object.keys(progress.badges ?? {}));
    }, [seenCodes, setSeenCodes, progress, isStale]);

    if (!seenCodes || !progress) return null;
    return (
        <CelebrationQueue
            badges={listEarnedBadges(progress)}
            seenCodes={seenCodes}
            setSeenCodes={setSeenCodes}
        />
    );
}
