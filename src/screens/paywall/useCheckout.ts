import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { buy, checkStore, restore, type PurchaseOutcome } from '../../store/account/purchases';
import { selectAccount } from '../../store/account/selectors';
import type { AppThunk } from '../../store/types';
import type { BillingService, Plan } from '../../types/billing';

type Job = Promise<PurchaseOutcome | void>;

export const useCheckout = (billing: BillingService) => {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const signedIn = useAppSelector(selectAccount) !== null;
    const [plans, setPlans] = useState<Plan[] | 'loading' | 'unreachable'>('loading');
    const [picked, pick] = useState<Plan>();
    const [awaited, setAwaited] = useState<Job | null>(null);
    const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
    const plan = typeof plans === 'string' ? undefined : (picked ?? plans[0]);

    const loadPlans = useCallback(() => {
        setPlans('loading');
        billing.getPlans().then(
            offered => setPlans(offered.length > 0 ? offered : 'unreachable'),
            () => setPlans('unreachable'),
        );
    }, [billing]);
    useEffect(loadPlans, [loadPlans]);

    const run = async (thunk: AppThunk<Job>) => {
        if (!signedIn) {
            return navigation.navigate('SignIn');
        }
        const job = dispatch(thunk);
        setOutcome(null);
        setAwaited(job);
        setOutcome((await job) ?? null);
        setAwaited(current => (current === job ? null : current));
    };

    return {
        plans,
        plan,
        signedIn,
        outcome,
        busy: awaited !== null,
        loadPlans,
        pick,
        subscribe: () => plan && run(buy(billing, plan.id)),
        restore: () => run(restore(billing)),
        checkAgain: () => run(checkStore),
        /** Only the store can call off a payment, so one that still goes through is honoured. */
        stopWaiting: () => setAwaited(null),
    };
};
