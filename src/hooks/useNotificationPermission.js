import { useQuery, useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';

const QUERY_KEY = [null, 'notificationPermission'];

/**
 * `status` is 'granted', 'prompt', 'denied' or 'unsupported', and undefined until known. It is read again
 * on each return to the foreground. Only `request` shows the system's prompt.
 */
export function useNotificationPermission() {
    const { pushGateway } = useServices();
    const queryClient = useQueryClient();
    const { data: status } = useQuery({
        queryKey: QUERY_KEY,
        queryFn: () => pushGateway.register({ mayPrompt: false }),
        networkMode: 'always',
    });
    const requesting = useAction(
        async () => queryClient.setQueryData(QUERY_KEY, await pushGateway.register({ mayPrompt: true })),
        { onError: showErrorToast },
    );
    return { status, request: requesting.run };
}
