import { hasPro } from '../core/entitlement';
import { selectEntitlement } from '../store/selectors';
import { useAppSelector } from './useAppStore';
import { useNow } from './useNow';

export const usePro = (): boolean => hasPro(useAppSelector(selectEntitlement), useNow());
