import { useTranslation } from 'react-i18next';
import { formatAgo } from '../../src/utils/formatTime';
import type { Linked, Standing } from '../account/connection';

const TROUBLES: Partial<Record<NonNullable<Linked['error']>, 'offline' | 'storage' | 'outdated'>> = {
    unreachable: 'offline',
    storage: 'storage',
    'update-required': 'outdated',
};

/** Where the rules come from and how fresh they are, in a sentence or three. */
export const useSyncSummary = (standing: Standing, now: number): string => {
    const { t } = useTranslation('companion');
    const { t: common } = useTranslation();
    switch (standing.kind) {
        case 'noAccounts':
            return t('blocking.noAccounts');
        case 'unlinked':
            return t(standing.ending === 'elsewhere' ? 'blocking.unlinkedElsewhere' : 'blocking.unlinked');
        case 'app':
            return standing.hasSnapshot
                ? t(standing.answering ? 'sync.followsApp' : 'sync.appSilent')
                : t('blocking.noSnapshot');
        case 'linked': {
            const { error, lastSyncedAt, waiting, refused } = standing;
            return [
                error && t(`sync.${TROUBLES[error] ?? 'failed'}`),
                lastSyncedAt === null
                    ? t('sync.never')
                    : t(error ? 'sync.lastSynced' : 'sync.synced', { ago: formatAgo(now - lastSyncedAt, common) }),
                error && waiting > 0 && t('sync.waiting', { count: waiting }),
                refused > 0 && t('sync.refused', { count: refused }),
            ]
                .filter(Boolean)
                .join(' ');
        }
    }
};
