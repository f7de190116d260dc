import { SECOND } from '../../core/days/units';
import { createInTurn } from '../../core/storage/inTurn';
import { deviceCleared } from '../clearDevice';
import { whenChanged, whenDispatched } from '../listen';
import { selectEntitlement } from '../selectors';
import { cameToForeground } from '../sessionSlice';
import type { AppThunk, RootState } from '../types';
import { settlePending } from './coolingOff';
import { checkLayers, readStatus } from './layers';
import { selectPending } from './selectors';
import { handDownSnapshot, SNAPSHOT_SOURCES } from './snapshot';

const FIRST_SNAPSHOT_DELAY = SECOND / 2;
const DUE_CHECK_INTERVAL = 5 * SECOND;

const startLayers: AppThunk<void> = (dispatch, _getState, { services: { protection }, device }) => {
    const inTurn = createInTurn();
    let queued = false;

    // A burst of changes makes one write, which reads the state when its turn comes.
    const handDown = async () => {
        if (!queued) {
            queued = true;
            await inTurn(async () => {
                queued = false;
                await dispatch(handDownSnapshot);
                await dispatch(readStatus);
            });
        }
    };
    const check = () => inTurn(() => dispatch(checkLayers));
    // If the layers cannot be cleared, a snapshot without Pro still lifts them.
    const clear = () => inTurn(protection.clear).then(check, handDown);

    // A version pulled from the account takes the place of this phone's latest report, which is then made again.
    const selectOwnVersion = (state: RootState) => state.records.device.find(({ id }) => id === device.id)?.updatedAt;

    dispatch(whenChanged(SNAPSHOT_SOURCES, handDown));
    dispatch(whenDispatched(cameToForeground, handDown));
    dispatch(whenChanged([selectEntitlement, selectOwnVersion], check));
    dispatch(whenDispatched(cameToForeground, check));
    dispatch(whenDispatched(deviceCleared, clear));
    protection.subscribe(check);
    void check();
    // The layers run on the last snapshot meanwhile, so the first screen need not wait for this one.
    setTimeout(handDown, FIRST_SNAPSHOT_DELAY);
};

const GUARDED_RECORDS = (['rule', 'style', 'preferences'] as const).map(
    type => (state: RootState) => state.records[type],
);

const startCoolingOff: AppThunk<void> = (dispatch, getState) => {
    // A change that cannot be stored stays on show as waiting, and is tried again.
    const settle = async () => {
        if (selectPending(getState()).length > 0) {
            await dispatch(settlePending).catch(() => undefined);
        }
    };
    const isAnyDue = () => selectPending(getState()).some(({ dueAt }) => dueAt <= Date.now());

    dispatch(whenChanged(GUARDED_RECORDS, settle));
    dispatch(whenDispatched(cameToForeground, settle));
    setInterval(() => isAnyDue() && settle(), DUE_CHECK_INTERVAL);
    void settle();
};

export const startProtection: AppThunk<void> = dispatch => {
    dispatch(startLayers);
    dispatch(startCoolingOff);
};
