import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../src/components/Box';
import Glyph from '../../src/components/Glyph';
import RowCard from '../../src/components/RowCard';
import Text from '../../src/components/Text';
import { formatInstant } from '../../src/utils/formatTime';
import type { LiveStatus } from '../hooks/useStatus';
import { useSyncSummary } from '../hooks/useSyncSummary';

interface PopupStatusProps {
    status: LiveStatus;
    onFix: () => void;
}

const SHIELDS = { on: ShieldCheck, partly: ShieldAlert, off: ShieldOff };

const localDay = (instant: number) =>
    formatInstant(instant, Intl.DateTimeFormat().resolvedOptions().timeZone, 'dayAndMonth');

const PopupStatus: FC<PopupStatusProps> = ({ status, onFix }) => {
    const { t } = useTranslation('companion');
    const { pro, lapsed, access, categoryOn, graceEndsAt } = status;
    const summary = useSyncSummary(status.standing, status.now);
    const hasAccess = access.sites && access.privateWindows;
    const withPro = hasAccess && categoryOn ? 'on' : 'partly';
    const level = pro ? withPro : 'off';
    const gaps = pro
        ? [
              !access.sites && t('gaps.sites'),
              !access.privateWindows && t('gaps.privateWindows'),
              !categoryOn && t('gaps.category'),
              graceEndsAt !== null && t('gaps.grace', { date: localDay(graceEndsAt) }),
          ]
        : [lapsed && t('blocking.needsPro')];

    return (
        <RowCard
            glyph={SHIELDS[level]}
            glyphColor={level === 'on' ? 'green' : 'coral'}
            title={t(`blocking.${level}`)}
            detail={summary}
            onPress={pro && hasAccess ? undefined : onFix}>
            {gaps.map(gap => gap && <Gap key={gap} text={gap} />)}
        </RowCard>
    );
};

const Gap: FC<{ text: string }> = ({ text }) => (
    <Box flexDirection="row" marginTop="xs">
        <Box width={20} height={18} justifyContent="center">
            <Glyph shape={TriangleAlert} color="coral" size={14} />
        </Box>
        <Text variant="caption" color="text" flex={1}>
            {text}
        </Text>
    </Box>
);

export default PopupStatus;
