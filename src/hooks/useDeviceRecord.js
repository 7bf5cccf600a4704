import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../context/AccountContext';
import { showErrorToast } from '../context/feedbackStore';
import { useViewer } from '../context/ViewerContext';
import { getRecordKey } from '../storage/deviceRecords';
import { createAppError } from '../utils/describeError';

/**
 * Like useState, for a JSON value kept on this device until sign-out or removal from the institution.
 * It is undefined until set. `name` must include the studentId if the value belongs to one child.
 */
export function useDeviceRecord(name) {
    const { deviceRecords } = useAccount();
    const key = getRecordKey(useViewer().institutionId, name);
    const value = useStore(deviceRecords.store, (values) => values[key]);

    const setValue = useCallback(
        (update) => {
            const nextValue =
                typeof update === 'function' ? update(deviceRecords.store.getState()[key]) : update;
            return deviceRecords
                .setValue(key, nextValue)
                .catch((error) =>
                    showErrorToast(
                        createAppError(
                            `Cannot save device record "${key}": ${error.message}`,
                            'errors.storage',
                        ),
                    ),
                );
        },
        [deviceRecords, key],
    );

    return [value, setValue];
}
