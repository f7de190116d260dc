import Settings from 'lucide-react-native/icons/settings';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../src/components/Box';
import GlyphButton from '../../src/components/GlyphButton';
import Wordmark from '../../src/components/Wordmark';
import PanicPill from '../../src/screens/home/PanicPill';
import { pageUrl, type PageName } from '../files';
import { useStatus } from '../hooks/useStatus';
import BlockSite from './BlockSite';
import NoAnswer from './NoAnswer';
import PopupProgress from './PopupProgress';
import PopupStatus from './PopupStatus';

const WIDTH = 360;

const openPage = async (page: PageName) => {
    await chrome.tabs.create({ url: pageUrl(page) });
    window.close();
};

const openSetUp = () => openPage('firstRun');

/** Panic waits for nothing: it is there before the background answers, and if it never does. */
const PopupPage: FC = () => {
    const { t } = useTranslation('companion');
    const { status, failed } = useStatus({ ticking: true });
    const [asking, setAsking] = useState(false);
    return (
        <Box role="main" width={status?.product === 'mobileSafari' ? '100%' : WIDTH}>
            <Box
                flexDirection="row"
                alignItems="center"
                justifyContent="space-between"
                padding="xs"
                paddingLeft="m"
                borderBottomWidth={1}
                borderColor="border">
                <Box role="heading">
                    <Wordmark />
                </Box>
                <GlyphButton glyph={Settings} color="muted" label={t('popup.setUp')} onPress={openSetUp} />
            </Box>
            <Box padding="m" gap="s">
                {failed ? <NoAnswer /> : <PopupProgress status={status} />}
                <PanicPill onPress={() => openPage('panic')} />
                {status?.access.sites && <BlockSite pro={status.pro} asking={asking} onAsk={setAsking} />}
                {status && !asking && <PopupStatus status={status} onFix={openSetUp} />}
            </Box>
        </Box>
    );
};

export default PopupPage;
