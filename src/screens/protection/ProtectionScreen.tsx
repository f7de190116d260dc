import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import SearchCheck from 'lucide-react-native/icons/search-check';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Section from '../../components/Section';
import { isRunning } from '../../core/protection/layers';
import { useProtection } from '../../hooks/useProtection';
import CoverageTiles from './CoverageTiles';
import GuardedSwitch from './GuardedSwitch';
import LayerRows from './LayerRows';
import Overview from './Overview';
import WarningNotice from './WarningNotice';

const ProtectionScreen: FC = () => {
    const { t } = useTranslation('protection');
    const navigation = useNavigation();
    const { platform, browser, filter, warnings } = useProtection();
    return (
        <Page title={t('title')}>
            <Overview />
            <Section title={t('thisPhone')}>
                <LayerRows />
                {filter === 'permissionNeeded' && warnings[0] !== 'filterPermission' && (
                    <WarningNotice warning="filterPermission" />
                )}
                {[browser, filter].some(isRunning) && (
                    <Button
                        variant="outline"
                        glyph={Radar}
                        label={t('test.title')}
                        onPress={() => navigation.navigate('ProtectionTest')}
                    />
                )}
            </Section>
            <Section title={t('tiles.title')}>
                <CoverageTiles />
                <GuardedSwitch
                    subject="safeSearch"
                    glyph={SearchCheck}
                    title={t('safeSearch.title')}
                    detail={t(`safeSearch.${platform}`)}
                />
            </Section>
        </Page>
    );
};

export default ProtectionScreen;
