import { useEffect, useState } from 'react';
import type { Device } from '../../core/records/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePro } from '../../hooks/usePro';
import { fetchLinkedBrowsers } from '../../store/account/devices';
import { selectAccount, selectLoginLost } from '../../store/account/selectors';

interface LinksRequest {
    status: 'idle' | 'loading' | 'failed';
    devices: Device[];
}

/** Fetches the linked browsers that have no local record. Only runs without Pro, when sync pulls no device records. */
export const useRemoteLinks = () => {
    const dispatch = useAppDispatch();
    const hasPro = usePro();
    const accountId = useAppSelector(selectAccount)?.id;
    const isLoginLost = useAppSelector(selectLoginLost);
    const localDevices = useAppSelector(state => state.records.device);
    const isEnabled = accountId !== undefined && !hasPro && !isLoginLost;
    const [request, setRequest] = useState<LinksRequest>({ status: isEnabled ? 'loading' : 'idle', devices: [] });
    const [retryCount, setRetryCount] = useState(0);

    useEffect(() => {
        if (!isEnabled) {
            setRequest({ status: 'idle', devices: [] });
            return;
        }
        let isCurrent = true;
        setRequest({ status: 'loading', devices: [] });
        dispatch(fetchLinkedBrowsers).then(
            devices => isCurrent && setRequest({ status: 'idle', devices }),
            () => isCurrent && setRequest({ status: 'failed', devices: [] }),
        );
        return () => {
            isCurrent = false;
        };
    }, [isEnabled, accountId, retryCount, dispatch]);

    return {
        status: request.status,
        // `localDevices` includes deleted records, so an unlinked browser leaves the list immediately.
        devices: request.devices.filter(remote => !localDevices.some(local => local.id === remote.id)),
        retryRequest: () => setRetryCount(count => count + 1),
    };
};
