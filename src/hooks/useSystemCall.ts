import { useTranslation } from 'react-i18next';
import { flashed } from '../store/sessionSlice';
import { useAppDispatch } from './useAppStore';

/** Awaits a call to the operating system, tells the user if it failed, and resolves with whether it worked. */
export const useSystemCall = (): ((call: Promise<unknown>) => Promise<boolean>) => {
    const { t } = useTranslation('protection');
    const dispatch = useAppDispatch();
    return call =>
        call.then(
            () => true,
            () => {
                dispatch(flashed({ text: t('systemFailed'), tone: 'problem' }));
                return false;
            },
        );
};
