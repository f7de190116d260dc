import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import RowCard from '../../components/RowCard';
import { isRunning } from '../../core/protection/layers';
import { useProtection } from '../../hooks/useProtection';
import { overallLooks } from './overallLooks';

const ProtectionStrip: FC = () => {
    const { t } = useTranslation('protection');
    const navigation = useNavigation();
    const {
        platform,
        overall,
        browser,
        filter,
        warnings: [warning],
    } = useProtection();
    const { glyph, accent } = overallLooks[overall];
    const layers = t(`strip.${platform}`, {
        browser: t(isRunning(browser) ? 'strip.on' : 'strip.off'),
        filter: t(isRunning(filter) ? 'strip.on' : 'strip.off'),
    });
    const problem = warning && t(`warnings.${warning}.title`, { browser: t(`layers.${platform}.browser`) });
    return (
        <RowCard
            glyph={glyph}
            glyphColor={accent}
            title={overall === 'unknown' ? t('strip.unknown') : layers}
            detail={overall === 'locked' ? t('overall.locked.title') : problem}
            detailColor={warning ? 'coral' : 'muted'}
            onPress={() => navigation.navigate('Start', { screen: 'Protection' })}
        />
    );
};

export default ProtectionStrip;
