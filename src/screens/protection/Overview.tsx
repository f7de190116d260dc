import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useAppSelector } from '../../hooks/useAppStore';
import { useProtection } from '../../hooks/useProtection';
import { selectPreferences } from '../../store/selectors';
import { overallLooks } from './overallLooks';
import WarningNotice from './WarningNotice';

/** One verdict and one next step. Of several warnings it shows the worst; the layers' rows tell the rest. */
const Overview: FC = () => {
    const { t } = useTranslation(['protection', 'common']);
    const navigation = useNavigation();
    const { overall, warnings } = useProtection();
    const { categoryOn } = useAppSelector(selectPreferences);
    if (overall === 'warning') {
        return warnings[0] && <WarningNotice warning={warnings[0]} />;
    }
    const verdict = overall === 'on' && !categoryOn ? 'ownRules' : overall;
    const seePlans = { label: t('common:seePlans'), onPress: () => navigation.navigate('Paywall') };
    return (
        <Notice
            {...overallLooks[overall]}
            title={t(`overall.${verdict}.title`)}
            text={t(`overall.${verdict}.body`)}
            actions={overall === 'locked' ? [seePlans] : undefined}
        />
    );
};

export default Overview;
