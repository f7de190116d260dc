import Compass from 'lucide-react-native/icons/compass';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import RowCard from '../../components/RowCard';
import { useProtection } from '../../hooks/useProtection';
import { formatAgo } from '../../utils/formatTime';
import HealthLine from './HealthLine';

interface BrowserLayerRowProps {
    onPress?: () => void;
}

const WORDING = { off: 'notSetUp', on: 'seen' } as const;

const BrowserLayerRow: FC<BrowserLayerRowProps> = ({ onPress }) => {
    const { t } = useTranslation(['common', 'protection']);
    const { platform, browser, status, now } = useProtection();
    const ago = formatAgo(now - (status?.browserLastSeenAt ?? now), t);
    const wording = browser === 'off' || browser === 'on' ? WORDING[browser] : browser;
    return (
        <RowCard
            glyph={Compass}
            title={t(`protection:layers.${platform}.browser`)}
            detail={t(`protection:layers.${platform}.browserJob`)}
            onPress={onPress}>
            <HealthLine health={browser} text={t(`protection:health.${wording}`, { ago })} />
        </RowCard>
    );
};

export default BrowserLayerRow;
