import Check from 'lucide-react-native/icons/check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Footprints from 'lucide-react-native/icons/footprints';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import GlyphButton from '../../components/GlyphButton';
import RowCard from '../../components/RowCard';
import Text from '../../components/Text';
import { timeOfEntry, type HistoryEntry } from '../../core/progress/history';
import { formatInstant } from '../../utils/formatTime';

interface HistoryRowProps {
    entry: HistoryEntry;
    timeZone: string;
    revealed: boolean;
    onDelete: (entry: HistoryEntry) => void;
}

const HistoryRow: FC<HistoryRowProps> = ({ entry, timeZone, revealed, onDelete }) => {
    const { t } = useTranslation('progress');
    const isSlip = entry.type === 'slip';
    const kind = isSlip ? 'slip' : entry.outcome;
    const what = t(`history.${kind}`);
    const when = formatInstant(timeOfEntry(entry), isSlip ? entry.timezone : timeZone, 'dateAndTime');
    const secret = isSlip ? entry.note : entry.triggerDomain;
    return (
        <RowCard
            {...looks[kind]}
            title={what}

            trailing={
                <GlyphButton
                    glyph={Trash}
                    color="muted"
                    label={t('history.deleteLabel', { what, when })}
                    onPress={() => onDelete(entry)}
                />
            }>
            <Box flexDirection="row" flexWrap="wrap" columnGap="s">
                <Text variant="caption">{when}</Text>
                {!isSlip && <Text variant="label">{t(`history.sources.${entry.source}`)}</Text>}
            </Box>
            {revealed && secret !== null && <Text>{secret}</Text>}
        </RowCard>
    );
};

const looks = {
    resisted: { glyph: Check, glyphColor: 'green' },
    bypassed: { glyph: DoorOpen },
    abandoned: { glyph: Footprints, glyphColor: 'blue' },
    slip: { glyph: Sunrise },
} as const;

export default HistoryRow;
