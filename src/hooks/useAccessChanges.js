import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../context/AccountContext';
import { showErrorToast } from '../context/feedbackStore';
import { clearRevokedData } from '../storage/clearRevokedData';
import { getRecordKey } from '../storage/deviceRecords';
import { listAccessLosses } from '../utils/people/accessChanges';
import { listViewers } from '../utils/viewers';

const NOTICE_KEY = getRecordKey(null, 'accessNotice');

function applyAccessChanges(account, previousMemberships, memberships) {
    const losses = listAccessLosses(previousMemberships, memberships);
    // Every removed membership is included, so that a wipe cut short by a restart is completed.
    const endedAccesses = [
        ...memberships.filter((membership) => membership.status === 'removed'),
        ...losses.filter((loss) => loss.isEnded),
    ];
    // With no viewer left, NoMembershipScreen gives the explanation.
    const notice = listViewers(memberships).length > 0 && losses.find((loss) => loss.notice)?.notice;
    return Promise.all([
        ...endedAccesses.map(({ institutionId }) => account.clearInstitution(institutionId)),
        ...losses.filter((loss) => !loss.isEnded).map((loss) => clearRevokedData(account, loss)),
        notice && account.deviceRecords.setValue(NOTICE_KEY, notice),
    ]);
}

/**
 * Wipes what the login loses access to, and returns { notice, dismissNotice } to explain it. The first
 * `memberships` come from the persisted cache, so a change made while the app was closed is seen too.
 */
export function useAccessChanges(memberships) {
    const account = useAccount();
    const previousMembershipsRef = useRef([]);
    const notice = useStore(account.deviceRecords.store, (values) => values[NOTICE_KEY]);

    useEffect(() => {
        if (!memberships) return;
        applyAccessChanges(account, previousMembershipsRef.current, memberships).catch(showErrorToast);
        previousMembershipsRef.current = memberships;
        // A listener denied under the previous access lists may be allowed under the new ones.
        account.listeners.reconnectFailed();
    }, [account, memberships]);

    return { notice, dismissNotice: () => account.deviceRecords.setValue(NOTICE_KEY, undefined) };
}
