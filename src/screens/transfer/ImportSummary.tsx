import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { SKIP_REASONS } from '../../core/transfer/planImport';
import type { ImportPreview } from '../../store/account/transfer';
import type { Hue } from '../../theme';

const KINDS = ['event', 'slip', 'block', 'allow'] as const;

/** Counts only: site names and notes stay hidden here, as they do in History. */
const ImportSummary: FC<ImportPreview> = ({ plan, unreadable }) => {
    const { t } = useTranslation('transfer');
    const added = KINDS.map(kind => ({
        label: t(`import.kinds.${kind}`),
        count: plan.added.filter(entry => (entry.type === 'rule' ? entry.kind : entry.type) === kind).length,
    }));
    const removed = [{ label: t('import.removedWhy'), count: plan.removed.length }];
    const skipped = [
        ...SKIP_REASONS.map(reason => ({ label: t(`import.reasons.${reason}`), count: plan.skipped[reason] })),
        { label: t('import.unreadable', { first: unreadable[0] ?? 0 }), count: unreadable.length },
    ];
    return (
        <>
            <Tally title={t('import.added')} color="green" rows={added} />
            <Tally title={t('import.removed')} color="coral" rows={removed} />
            <Tally title={t('import.skipped')} color="muted" rows={skipped} />
        </>
    );
};

const Tally: FC<{ title: string; color: Hue; rows: { label: string; count: number }[] }> = ({ title, color, rows }) => {
    const shown = rows.filter(({ count }) => count > 0);
    return (
        shown.length > 0 && (
            <Card gap="xs" paddingVertical="s">
                <Text variant="label" color={color}>
                    {title}
                </Text>
                {shown.map(({ label, count }) => (
                    <Box key={label} accessible flexDirection="row" columnGap="s">
                        <Box flex={1}>
                            <Text>{label}</Text>
                        </Box>
                        <Text variant="strong">{count.toLocaleString()}</Text>
                    </Box>
                ))}
            </Card>
        )
    );
};

export default ImportSummary;
