import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { flashed } from '../../store/sessionSlice';

/** Hands the user back to the app or browser that an interruption came from. */
export const useReturnTo = (): ((interruptionId: string) => void) => {
    const { t } = useTranslation('visit');
    const { protection } = useServices();
    const dispatch = useAppDispatch();
    return interruptionId => {
        protection.beginPass(interruptionId, []).then(
            // iOS lifts the shield, but one app cannot open another that it knows only as a token.
            () => protection.platform === 'ios' && dispatch(flashed({ text: t('appOpen'), tone: 'neutral' })),
            () => dispatch(flashed({ text: t('passFailed'), tone: 'problem' })),
        );
    };
};
