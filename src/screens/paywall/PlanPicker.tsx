import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Card from '../../components/Card';
import Glyph from '../../components/Glyph';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import type { Plan } from '../../types/billing';
import { formatPrice, monthlyPrice, percentSaved } from './prices';

interface PlanPickerProps {
    plans: Plan[];
    value: Plan | undefined;
    disabled: boolean;
    onChange: (plan: Plan) => void;
}

const PlanPicker: FC<PlanPickerProps> = ({ plans, value, disabled, onChange }) => {
    const { t } = useTranslation('paywall');
    return (
        <Box role="radiogroup" aria-label={t('plans')} gap="s" marginBottom="xs">
            {plans.map(plan => (
                <Tappable
                    key={plan.id}
                    role="radio"
                    aria-checked={plan.id === value?.id}
                    disabled={disabled}
                    onPress={() => onChange(plan)}>
                    <PlanCard plan={plan} chosen={plan.id === value?.id} percent={percentSaved(plan, plans)} />
                </Tappable>
            ))}
        </Box>
    );
};

const PlanCard: FC<{ plan: Plan; chosen: boolean; percent: number }> = ({ plan, chosen, percent }) => {
    const { t } = useTranslation('paywall');
    return (
        <Card
            flexDirection="row"
            alignItems="center"
            gap="s"
            paddingVertical="s"
            minHeight={62}
            borderColor={chosen ? 'blue' : 'border'}
            backgroundColor={chosen ? 'blueWash' : 'card'}>
            <Glyph shape={chosen ? CircleCheck : Circle} color={chosen ? 'blue' : 'outline'} />
            <Box flex={1}>
                <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="s">
                    <Text variant="strong">{t(`names.${plan.period}`)}</Text>
                    <Text variant="strong">{t(`prices.${plan.period}`, { price: formatPrice(plan) })}</Text>
                </Box>
                {percent > 0 && (
                    <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="s">
                        <Text variant="label" color="green">
                            {t('saving', { percent })}
                        </Text>
                        <Text variant="caption">
                            {t('prices.month', { price: formatPrice({ ...plan, price: monthlyPrice(plan) }) })}
                        </Text>
                    </Box>
                )}
            </Box>
        </Card>
    );
};

export default PlanPicker;
