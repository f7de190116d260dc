import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Box from '../../components/Box';
import GlyphButton from '../../components/GlyphButton';
import RowCard from '../../components/RowCard';
import Text from '../../components/Text';
import { RECORD_REFUSALS } from '../../core/sync/failures';
import type { SyncStatus } from '../../core/sync/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { usePro } from '../../hooks/usePro';
import { selectSyncStatus } from '../../store/account/selectors';
import { syncNow } from '../../store/account/sync';
import { formatAgo } from '../../utils/formatTime';
import { useUnsyncedCount } from './useUnsyncedCount';

const EXPLAINED = ['unreachable', 'unauthenticated', 'update-required', 'storage'] as const;

const SyncRow: FC = () => {
    const { t } = useTranslation(['common', 'account']);
    const dispatch = useAppDispatch();
    const now = useNow();
    const pro = usePro();
    const { lastSyncedAt, error, refused } = useAppSelector(selectSyncStatus);
    const waiting = useUnsyncedCount() - refused.length;
    const [asked, setAsked] = useState(false);
    const flows = pro && error === null;
    const complete = flows && lastSyncedAt !== null && waiting <= 0 && refused.length === 0;

    const sync = async () => {
        setAsked(true);
        await dispatch(syncNow);
        setAsked(false);
    };
    const title = () => {
        if (!pro) {
            return t('account:sync.needsPro');
        }
        if (asked || lastSyncedAt === null) {
            return t(asked || flows ? 'account:sync.syncing' : 'account:sync.never');
        }
        return t(complete ? 'account:sync.synced' : 'account:sync.lastSynced', {
            ago: formatAgo(now - lastSyncedAt, t),
        });
    };
    const restingGlyph = flows ? CloudUpload : CloudOff;

    return (
        <RowCard
            glyph={complete ? CloudCheck : restingGlyph}
            glyphColor={complete ? 'green' : 'muted'}
            title={title()}
            trailing={
                <Box style={styles.action}>
                    <GlyphButton
                        glyph={RefreshCw}
                        color="blue"
                        label={t('account:sync.now')}
                        disabled={asked}
                        onPress={sync}
                    />
                </Box>
            }>
            {complete && <Text variant="caption">{t('account:sync.upToDate')}</Text>}
            {waiting > 0 && <Text variant="caption">{t('account:sync.waiting', { count: waiting })}</Text>}
            {!pro && waiting <= 0 && <Text variant="caption">{t('account:sync.localOnly')}</Text>}
            {error && (
                <Text variant="caption">
                    {t(`account:sync.errors.${EXPLAINED.find(known => known === error) ?? 'other'}`)}
                </Text>
            )}
            <Refusals refused={refused} />
        </RowCard>
    );
};

const Refusals: FC<Pick<SyncStatus, 'refused'>> = ({ refused }) => {
    const { t } = useTranslation('account');
    return RECORD_REFUSALS.map(reason => {
        const count = refused.filter(refusal => refusal.reason === reason).length;
        return (
            count > 0 && (
                <Text key={reason} variant="caption" color="coral">
                    {t('sync.refused', { count, reason: t(`sync.reasons.${reason}`) })}
                </Text>
            )
        );
    });
};

const styles = StyleSheet.create({
    // Lines the glyph up with the chevrons of the rows around it.
    action: { margin: -11, marginLeft: 0 },
});

export default SyncRow;
