import { useServices } from '../context/ServicesContext';
import { hasPro } from '../core/entitlement';
import { protectionHealth } from '../core/protection/layers';
import { selectProtectionNotes } from '../store/protection/selectors';
import { selectEntitlement } from '../store/selectors';
import { useAppSelector } from './useAppStore';
import { useNow } from './useNow';

/** How protection stands on this phone right now. */
export const useProtection = () => {
    const { platform } = useServices().protection;
    const now = useNow();
    const pro = hasPro(useAppSelector(selectEntitlement), now);
    const { status, handoverFailed } = useAppSelector(state => state.protection.native);
    const { filterChosen } = useAppSelector(selectProtectionNotes);
    const devices = useAppSelector(state => state.records.device);
    return {
        platform,
        status,
        pro,
        now,
        ...protectionHealth({ status, filterChosen, handoverFailed, devices, pro, now }),
    };
};
