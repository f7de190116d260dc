import { useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { useAppDispatch } from '../../hooks/useAppStore';
import { countUnsynced } from '../../store/account/sync';

/** The outbox is not in Redux state, but every change to it is followed by an action. */
export const useUnsyncedCount = (): number => {
    const dispatch = useAppDispatch();
    return useSyncExternalStore(useStore().subscribe, () => dispatch(countUnsynced));
};
