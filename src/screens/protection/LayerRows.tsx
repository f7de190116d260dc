import { useNavigation } from '@react-navigation/native';
import Funnel from 'lucide-react-native/icons/funnel';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { filterCapacity, type FilterHealth } from '../../core/protection/layers';
import { RULE_KINDS } from '../../core/records/vocabulary';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useProtection } from '../../hooks/useProtection';
import { useSystemCall } from '../../hooks/useSystemCall';
import { switchFilter } from '../../store/protection/layers';
import { selectRuleDomains } from '../../store/protection/selectors';
import BrowserLayerRow from './BrowserLayerRow';
import HealthLine from './HealthLine';

const SWITCHED_ON: FilterHealth[] = ['on', 'needsPro', 'stopped', 'privateDns'];

const LayerRows: FC = () => {
    const { t } = useTranslation('protection');
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const call = useSystemCall();
    const { platform, filter } = useProtection();
    return (
        <>
            <BrowserLayerRow onPress={() => navigation.navigate('BrowserGuide')} />
            <SwitchRow
                glyph={Funnel}
                title={t(`layers.${platform}.filter`)}
                detail={t(`layers.${platform}.filterJob`)}
                value={SWITCHED_ON.includes(filter)}
                onChange={on =>
                    on ? navigation.navigate('Consent', { layer: 'filter' }) : call(dispatch(switchFilter(false)))
                }>
                <HealthLine health={filter} text={t(`health.${filter}`)} />
            </SwitchRow>
            <Gaps />
        </>
    );
};

/** What a layer that is on still leaves out. */
const Gaps: FC = () => {
    const { t } = useTranslation('protection');
    const { status, browser, filter } = useProtection();
    const domains = useAppSelector(selectRuleDomains);
    const browsers = status?.unreadableBrowsers.join(', ') ?? '';
    return (
        <>
            {browser === 'on' && browsers !== '' && <Text variant="caption">{t('unreadable', { browsers })}</Text>}
            {RULE_KINDS.map(kind => {
                const sizes = { capacity: filterCapacity(status, kind), total: domains[kind].length };
                return (
                    filter === 'on' &&
                    sizes.total > sizes.capacity && (
                        <Text key={kind} variant="caption">
                            {t(`capacity.${kind}`, sizes)}
                        </Text>
                    )
                );
            })}
        </>
    );
};

export default LayerRows;
