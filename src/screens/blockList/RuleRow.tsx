import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import GlyphButton from '../../components/GlyphButton';
import RowCard from '../../components/RowCard';
import Text from '../../components/Text';
import { readableDomain } from '../../core/domains/host';
import { ruleChange } from '../../core/protection/changes';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLeft } from '../../hooks/useCoolingOff';
import { useSave } from '../../hooks/useSave';
import { cancelPending } from '../../store/protection/coolingOff';
import { selectPendingFor } from '../../store/protection/selectors';

interface RuleRowProps {
    domain: string;
    /** The filter is on, and has no room for this rule. */
    beyondFilter: boolean;
    onRemove: (domain: string) => void;
}

const RuleRow: FC<RuleRowProps> = ({ domain, beyondFilter, onRemove }) => {
    const { t } = useTranslation('blockList');
    const save = useSave();
    const timeLeft = useTimeLeft();
    const pending = useAppSelector(state => selectPendingFor(state, ruleChange(domain, null)));
    const site = readableDomain(domain);
    const action = pending ? (
        <GlyphButton
            glyph={Undo2}
            color="blue"
            label={t('rules.keep', { site })}
            onPress={() => save(cancelPending([pending.change]))}
        />
    ) : (
        <GlyphButton glyph={Trash} color="muted" label={t('rules.remove', { site })} onPress={() => onRemove(domain)} />
    );
    return (
        <RowCard title={site} detail={beyondFilter ? t('rules.extensionOnly') : undefined} trailing={action}>
            {pending && (
                <Text variant="label" color="blue">
                    {t('rules.changing', { time: timeLeft(pending) })}
                </Text>
            )}
        </RowCard>
    );
};

export default RuleRow;
