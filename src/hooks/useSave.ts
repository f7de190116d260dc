import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { flashed } from '../store/sessionSlice';
import type { AppThunk } from '../store/types';
import { useAppDispatch } from './useAppStore';

/** Runs an edit, tells the user if it could not be stored, and resolves with whether it was. */
export const useSave = (): ((edit: AppThunk<Promise<unknown>>) => Promise<boolean>) => {
    const dispatch = useAppDispatch();
    const { t } = useTranslation();
    return useCallback(
        async edit => {
            try {
                await dispatch(edit);
                return true;
            } catch {
                dispatch(flashed({ text: t('saveFailed'), tone: 'problem' }));
                return false;
            }
        },
        [dispatch, t],
    );
};
