import { useEffect, useState } from 'react';
import { useNow } from '../../src/hooks/useNow';
import { onSiteAccessChange, readAccess, type Access } from '../account/access';
import type { Status } from '../account/status';
import { accountChannel } from '../messaging/accountChannel';

export interface LiveStatus extends Status {
    access: Access;
    now: number;
}

/** Syncs when the page opens or is returned to. With `ticking`, the streak rolls over while the page is open. */
export const useStatus = ({ ticking = false } = {}) => {
    const now = useNow();
    const [read, setRead] = useState<Omit<LiveStatus, 'now'>>();
    const [failed, setFailed] = useState(false);
    const [changes, setChanges] = useState(0);
    const tick = ticking && now;

    useEffect(() => {
        let current = true;
        Promise.all([accountChannel.ask('status'), readAccess()]).then(
            ([status, access]) => current && setRead({ ...status, access }),
            () => setFailed(true),
        );
        return () => {
            current = false;
        };
    }, [changes, tick]);

    useEffect(() => {
        const changed = () => setChanges(count => count + 1);
        // A page in a tab behind must not keep the background from an interruption.
        const stored = () => !document.hidden && changed();
        const sync = () => accountChannel.ask('sync').then(changed, changed);
        const leaving = new AbortController();
        const { signal } = leaving;
        ['focus', 'online', 'offline'].forEach(event => window.addEventListener(event, sync, { signal }));
        document.addEventListener('visibilitychange', stored, { signal });
        chrome.storage.local.onChanged.addListener(stored);
        const stopHearingAccess = onSiteAccessChange(changed);
        void sync();
        return () => {
            leaving.abort();
            chrome.storage.local.onChanged.removeListener(stored);
            stopHearingAccess();
        };
    }, []);

    const status: LiveStatus | undefined = read && { ...read, now };
    return { status, failed: failed && !read };
};
