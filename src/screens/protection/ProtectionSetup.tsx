import Laptop from 'lucide-react-native/icons/laptop';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useProtection } from '../../hooks/useProtection';
import LayerRows from './LayerRows';
import WarningNotice from './WarningNotice';

const ProtectionSetup: FC = () => {
    const { t } = useTranslation('protection');
    const { pro, filter } = useProtection();
    return (
        <>
            <Box gap="s">
                <LayerRows />
                {filter === 'permissionNeeded' && <WarningNotice warning="filterPermission" />}
                {!pro && <Text variant="caption">{t('startsWithPro')}</Text>}
            </Box>
            <Notice glyph={Laptop} title={t('desktop.title')} text={t('desktop.text')} />
        </>
    );
};

export default ProtectionSetup;
