import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Problem from '../../components/Problem';
import type { Exporting } from '../transfer/useExport';
import { useUnsyncedCount } from './useUnsyncedCount';

interface UnsyncedWarningProps {
    exporting: Exporting;
}

const UnsyncedWarning: FC<UnsyncedWarningProps> = ({ exporting: { start, busy, message } }) => {
    const { t } = useTranslation('account');
    const count = useUnsyncedCount();
    const saved = message?.tone === 'neutral';
    return (
        count > 0 && (
            <Box gap="s">
                <Notice
                    accent={saved ? 'green' : 'coral'}
                    glyph={saved ? Download : TriangleAlert}
                    title={saved ? undefined : t('unsynced.title', { count })}
                    text={saved ? message.text : t('unsynced.body')}
                />
                <Problem text={!saved && message?.text} />
                {!saved && (
                    <Button
                        variant="outline"
                        glyph={Download}
                        label={t('unsynced.export')}
                        busy={busy}
                        onPress={start}
                    />
                )}
            </Box>
        )
    );
};

export default UnsyncedWarning;
