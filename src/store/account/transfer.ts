import { SECOND } from '../../core/days/units';
import type { SyncedRecord } from '../../core/records/types';
import { downloadAccount } from '../../core/sync/account';
import type { Server } from '../../core/sync/protocol';
import { planImport, type ImportPlan } from '../../core/transfer/planImport';
import { LARGEST_IMPORT_MB, readExport, type FileProblem } from '../../core/transfer/readExport';
import { exportFileName, writeExport } from '../../core/transfer/writeExport';
import { selectEntitlement, selectProfile } from '../selectors';
import type { AppThunk, RootState } from '../types';
import { selectAccount } from './selectors';
import { accountServer } from './sync';

const LONGEST_WAIT_FOR_PAGE = 10 * SECOND;

const selectAllRecords = (state: RootState): SyncedRecord[] => Object.values(state.records).flat();

/** The phone's own copy is a good fallback, so a bad connection is not waited out. */
const impatient = (server: Server): Server => ({
    ...server,
    exportData: request => {
        const waiting = new AbortController();
        const timer = setTimeout(() => waiting.abort(), LONGEST_WAIT_FOR_PAGE);
        return server.exportData(request, waiting.signal).finally(() => clearTimeout(timer));
    },
});

/** `phoneOnly`: the server could not be reached, so the file lacks whatever this phone has not pulled. */
type ExportOutcome = 'saved' | 'phoneOnly' | 'cancelled';

export const exportRecords: AppThunk<Promise<ExportOutcome>> = async (dispatch, getState, { services }) => {
    const account = selectAccount(getState());
    const download = account && (await downloadAccount(impatient(dispatch(accountServer))).catch(() => null));
    const state = getState();
    if (selectAccount(state)?.id !== account?.id) {
        return 'cancelled';
    }
    const now = Date.now();
    const text = writeExport({
        account,
        entitlement: selectEntitlement(state),
        onServer: download?.records ?? [],
        onPhone: selectAllRecords(state),
        now,
    });
    if (!(await services.files.saveJson(exportFileName(now, selectProfile(state).timezone), text))) {
        return 'cancelled';
    }
    return account && !download ? 'phoneOnly' : 'saved';
};

export interface ImportPreview {
    plan: ImportPlan;
    unreadable: number[];
}

export type PickedImport = ImportPreview | { problem: FileProblem | 'tooLarge' | 'unopened' };

/** Saves nothing. Null if the person backs out. */
export const previewImport: AppThunk<Promise<PickedImport | null>> = async (_dispatch, getState, { services }) => {
    const picked = await services.files.pickText(LARGEST_IMPORT_MB * 1024 * 1024).catch(() => null);
    if (picked?.outcome !== 'read') {
        return picked?.outcome === 'cancelled' ? null : { problem: picked?.outcome ?? 'unopened' };
    }
    const file = readExport(picked.text);
    return 'problem' in file
        ? file
        : { plan: planImport(file.records, selectAllRecords(getState()), Date.now()), unreadable: file.unreadable };
};
