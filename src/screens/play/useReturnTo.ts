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
        protection
            .beginPass(interruptionId, [])
            .catch(() => dispatch(flashed({ text: t('passFailed'), tone: 'problem' })));
    };
};
