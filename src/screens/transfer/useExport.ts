import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { exportRecords } from '../../store/account/transfer';
import type { Flash } from '../../store/sessionSlice';

export interface Exporting {
    /** Resolves with `message`. */
    start(): Promise<Flash | null>;
    busy: boolean;
    /** How the last export went. Null if there was none, or the person backed out. */
    message: Flash | null;
}

export const useExport = (): Exporting => {
    const { t } = useTranslation('transfer');
    const dispatch = useAppDispatch();
    const [state, setState] = useState<Omit<Exporting, 'start'>>({ busy: false, message: null });

    const start = async () => {
        setState({ busy: true, message: null });
        const outcome = await dispatch(exportRecords).catch(() => 'failed' as const);
        const tone = outcome === 'failed' ? 'problem' : 'neutral';
        const message: Flash | null = outcome === 'cancelled' ? null : { text: t(`export.${outcome}`), tone };
        setState({ busy: false, message });
        return message;
    };
    return { ...state, start };
};
