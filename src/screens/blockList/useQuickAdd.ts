import { LIMITS, type RuleKind } from '../../core/records/vocabulary';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSave } from '../../hooks/useSave';
import { addSites } from '../../store/protection/addSites';
import { selectLiveRules } from '../../store/protection/selectors';
import { flashed } from '../../store/sessionSlice';
import { useListWording } from './useListWording';

/** For rules made in one tap. It says so if they cannot be added, and resolves with whether they were. */
export const useQuickAdd = (): ((domains: readonly string[], kind: RuleKind) => Promise<boolean>) => {
    const dispatch = useAppDispatch();
    const save = useSave();
    const wording = useListWording();
    const rules = useAppSelector(selectLiveRules);
    return async (domains, kind) => {
        const overLimit = new Set([...rules.map(rule => rule.domain), ...domains]).size - LIMITS.rules;
        if (overLimit > 0) {
            dispatch(flashed({ text: wording.full(overLimit), tone: 'problem' }));
            return false;
        }
        return save(addSites(domains.map(domain => ({ domain, kind }))));
    };
};
