import type { TFunction } from 'i18next';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import GlyphButton from '../../components/GlyphButton';
import RowCard from '../../components/RowCard';
import { readableDomain } from '../../core/domains/host';
import type { Change } from '../../core/protection/changes';
import type { PendingChange } from '../../core/protection/coolingOff';
import { useTimeLeft } from '../../hooks/useCoolingOff';
import { useSave } from '../../hooks/useSave';
import { cancelPending } from '../../store/protection/coolingOff';

interface PendingRowProps {
    pending: PendingChange;
    revealed: boolean;
}

const describe = (change: Change, revealed: boolean, t: TFunction<'coolingOff'>): string => {
    switch (change.subject) {
        case 'rule':
            return t(change.value === 'allow' ? 'changes.allow' : 'changes.unblock', {
                site: revealed ? readableDomain(change.domain) : t('aSite'),
            });
        case 'delay':
            return t(`changes.delay.${change.slot}`, { value: change.value });
        case 'coolingOffHours':
            return t('changes.coolingOffHours', { count: change.value });
        default:
            return t(`changes.${change.subject}`);
    }
};

const PendingRow: FC<PendingRowProps> = ({ pending, revealed }) => {
    const { t } = useTranslation('coolingOff');
    const save = useSave();
    const timeLeft = useTimeLeft();
    const what = describe(pending.change, revealed, t);
    return (
        <RowCard
            glyph={Hourglass}
            glyphColor="blue"
            title={what}
            detail={t('dueIn', { time: timeLeft(pending) })}
            trailing={
                <GlyphButton
                    glyph={X}
                    label={t('cancel', { what })}
                    onPress={() => save(cancelPending([pending.change]))}
                />
            }
        />
    );
};

export default PendingRow;
