import type { i18n as I18n } from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import { readAppLink, type AppLink } from '../core/appLinks';
import { openStore, type AppStore } from '../store/openStore';
import { launchedByLink } from '../store/sessionSlice';
import type { Services } from '../types/services';

type Launch = { state: 'loading' } | { state: 'failed' } | { state: 'ready'; store: AppStore; link: AppLink | null };

export const useLaunch = (services: Services, i18n: I18n): [Launch, () => void] => {
    const [launch, setLaunch] = useState<Launch>({ state: 'loading' });
    const start = useCallback(() => {
        setLaunch({ state: 'loading' });
        Promise.all([openStore(services, i18n), services.links.initial()]).then(
            ([store, url]) => {
                if (url !== null) {
                    store.dispatch(launchedByLink(url));
                }
                setLaunch({ state: 'ready', store, link: readAppLink(url) });
            },
            () => setLaunch({ state: 'failed' }),
        );
    }, [services, i18n]);
    useEffect(start, [start]);
    return [launch, start];
};
