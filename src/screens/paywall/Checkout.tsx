import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Problem from '../../components/Problem';
import Text from '../../components/Text';
import Waiting from '../../components/Waiting';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPurchaseAwaitsServer } from '../../store/account/selectors';
import type { BillingService } from '../../types/billing';
import { formatPrice } from './prices';
import PlanPicker from './PlanPicker';
import { useCheckout } from './useCheckout';

interface CheckoutProps {
    billing: BillingService;
}

const Checkout: FC<CheckoutProps> = ({ billing }) => {
    const { t } = useTranslation(['paywall', 'common']);
    const { plans, plan, signedIn, outcome, busy, ...checkout } = useCheckout(billing);
    const unconfirmed = useAppSelector(selectPurchaseAwaitsServer);

    if (unconfirmed) {
        return busy ? (
            <Waiting label={t('confirming')} />
        ) : (
            <Box gap="s">
                <Notice title={t('unconfirmed.title')} text={t('unconfirmed.body')} />
                <Button label={t('unconfirmed.action')} onPress={checkout.checkAgain} />
            </Box>
        );
    }

    const action = signedIn ? t('subscribe') : t('signInFirst');
    return (
        <Box gap="s">
            {plans === 'loading' && <Waiting label={t('loading')} />}
            {plans === 'unreachable' && (
                <Notice
                    text={t('outcomes.unreachable')}
                    actions={[{ label: t('common:retry'), onPress: checkout.loadPlans }]}
                />
            )}
            {Array.isArray(plans) && <PlanPicker plans={plans} value={plan} disabled={busy} onChange={checkout.pick} />}
            <Problem text={outcome && outcome !== 'active' && outcome !== 'unconfirmed' && t(`outcomes.${outcome}`)} />
            <Button label={busy ? t('waiting') : action} busy={busy} disabled={!plan} onPress={checkout.subscribe} />
            {plan && (
                <Text variant="caption" textAlign="center">
                    {t('terms', { price: t(`prices.${plan.period}`, { price: formatPrice(plan) }) })}
                </Text>
            )}
            <Button
                variant="quiet"
                label={busy ? t('common:cancel') : t('restore')}
                onPress={busy ? checkout.stopWaiting : checkout.restore}
            />
        </Box>
    );
};

export default Checkout;
