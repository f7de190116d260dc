import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Text from '../../components/Text';
import { BUNDLED_LIST_EDITION } from '../../core/matching/bundledList';
import { formatInstant } from '../../utils/formatTime';
import GuardedSwitch from '../protection/GuardedSwitch';
import CheckSite from './CheckSite';
import ConfirmChange from './ConfirmChange';
import MixedSites from './MixedSites';

const BuiltInView: FC = () => {
    const { t } = useTranslation('blockList');
    const [confirming, setConfirming] = useState(false);
    const { size, date } = BUNDLED_LIST_EDITION;
    return (
        <>
            <Box gap="s">
                <GuardedSwitch
                    subject="categoryOn"
                    glyph={ShieldCheck}
                    title={t('builtIn.title')}
                    detail={t('builtIn.edition', { size, date: formatInstant(Date.parse(date), 'UTC', 'date') })}
                    onSwitchOff={() => setConfirming(true)}
                />
                <Text variant="caption">{t('builtIn.note')}</Text>
            </Box>
            <CheckSite />
            <MixedSites />
            {confirming && (
                <ConfirmChange
                    change={{ subject: 'categoryOn', value: false }}
                    loosens
                    title={t('builtIn.offTitle')}
                    body={t('builtIn.offBody')}
                    confirmLabel={t('builtIn.offConfirm')}
                    onClose={() => setConfirming(false)}
                />
            )}
        </>
    );
};

export default BuiltInView;
