import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';
import { RECORD_TYPES } from '../core/records/schemas';
import type { RecordType } from '../core/records/types';
import { openRecordStore } from '../core/storage/recordStore';
import type { Services } from '../types/services';
import { startAccount } from './account/start';
import { ensureProfile } from './edits';
import { startMilestoneNotifications } from './milestoneNotifications';
import { abandonKilledPlays } from './plays';
import { startProtection } from './protection/start';
import { recordsChanged } from './recordsSlice';
import { rootReducer, storedSlices } from './rootReducer';
import { cameToForeground, flashed } from './sessionSlice';
import type { StoreContext } from './types';

const createAppStore = (context: StoreContext) =>
    configureStore({
        reducer: rootReducer,
        devTools: false,
        // The two checks would walk the whole history on every action.
        middleware: defaults =>
            defaults({ thunk: { extraArgument: context }, immutableCheck: false, serializableCheck: false }).prepend(
                createListenerMiddleware().middleware,
            ),
    });

export type AppStore = ReturnType<typeof createAppStore>;

const loadStore = async (services: Services, i18n: I18n): Promise<AppStore> => {
    const [records, device] = await Promise.all([openRecordStore(services.storage), services.device.identify()]);
    const store = createAppStore({ services, records, documents: new Map(), device, i18n });
    const { dispatch } = store;

    const mirror = (types: Iterable<RecordType>) =>
        dispatch(recordsChanged(Object.fromEntries([...types].map(type => [type, records.all(type)]))));
    mirror(RECORD_TYPES);
    records.subscribe(mirror);
    await Promise.all(storedSlices.map(slice => dispatch(slice.load)));

    await dispatch(ensureProfile);
    if (records.openedIncomplete) {
        dispatch(flashed({ text: i18n.t('storageDamaged'), tone: 'problem' }));
    }

    [abandonKilledPlays, startMilestoneNotifications, startProtection, startAccount].forEach(start => dispatch(start));
    return store;
};

// On Android, JavaScript outlives the activity. A second store would write over the first one's records.
const opened = new WeakMap<Services, Promise<AppStore>>();

/** Resolves once everything on the device is loaded. It never waits for the network. */
export const openStore = async (services: Services, i18n: I18n): Promise<AppStore> => {
    const kept = opened.get(services);
    if (kept) {
        (await kept).dispatch(cameToForeground());
        return kept;
    }
    const opening = loadStore(services, i18n);
    opened.set(services, opening);
    opening.catch(() => opened.delete(services));
    return opening;
};
