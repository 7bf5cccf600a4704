import { membershipsByUser } from '@rehal/functions/domain/people/queries';
import { useAccount } from '../context/AccountContext';
import { selectViewer } from '../context/authStore';
import { useServices } from '../context/ServicesContext';
import { listViewers } from '../utils/viewers';
import { selectFirst, useLiveSources } from './useLiveData';

const PERMANENT = { retention: 'permanent' };

const selectViewers = ([memberships]) => ({ memberships, viewers: listViewers(memberships) });

/** The login's memberships in every institution, and the viewers that they allow. */
export function useViewers() {
    const { userId } = useAccount();
    return useLiveSources(
        [{ definition: membershipsByUser, parameters: { userId } }],
        selectViewers,
        PERMANENT,
    );
}

export function useInstitution(institutionId) {
    return useLiveSources(
        [{ institutionId, collection: '/institutions', id: institutionId }],
        selectFirst,
        PERMANENT,
    );
}

export function useHeldStudent({ institutionId, studentId }) {
    return useLiveSources([{ institutionId, collection: 'students', id: studentId }], selectFirst, PERMANENT);
}

/** Returns switchViewer(key). The new viewer starts on its first tab, not at the previous viewer's URL. */
export function useSwitchViewer() {
    const { links } = useServices();
    return (viewerKey) => {
        links.clearLaunchUrl();
        selectViewer(viewerKey);
    };
}
