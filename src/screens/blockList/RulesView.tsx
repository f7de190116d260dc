import Eye from 'lucide-react-native/icons/eye';
import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useMemo, useState, type FC, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { readableDomain } from '../../core/domains/host';
import { ruleChange } from '../../core/protection/changes';
import { filterCapacity } from '../../core/protection/layers';
import type { RuleKind } from '../../core/records/vocabulary';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLayerStatus, selectRuleDomains, selectSuggestions } from '../../store/protection/selectors';
import ConfirmChange from './ConfirmChange';
import RuleRow from './RuleRow';
import { SITE_INPUT } from './siteText';
import SuggestionRow from './SuggestionRow';

interface RulesViewProps {
    kind: RuleKind;
    revealed: boolean;
    onReveal: (revealed: boolean) => void;
    /** Goes above the list. */
    children: ReactNode;
}

const SEARCHABLE_FROM = 12;
const EMPTY_GLYPHS = { block: ListPlus, allow: ListCheck };

const useRows = (kind: RuleKind) => {
    const domains = useAppSelector(selectRuleDomains)[kind];
    const suggestions = useAppSelector(selectSuggestions);
    const status = useAppSelector(selectLayerStatus);
    const capacity = status?.filterState === 'on' ? filterCapacity(status, kind) : Infinity;
    const rows = useMemo(
        () => [
            ...(kind === 'allow' ? suggestions : []).map(({ id }) => ({
                domain: id,
                suggested: true,
                beyondFilter: false,
            })),
            ...domains.map((domain, index) => ({ domain, suggested: false, beyondFilter: index >= capacity })),
        ],
        [kind, suggestions, domains, capacity],
    );
    return { rows, count: domains.length };
};

const RulesView: FC<RulesViewProps> = ({ kind, revealed, onReveal, children }) => {
    const { t } = useTranslation('blockList');
    const { rows, count } = useRows(kind);
    const [search, setSearch] = useState('');
    const [toRemove, setToRemove] = useState<string | null>(null);
    const wanted = search.trim().toLowerCase();
    const found = useMemo(
        () => (wanted ? rows.filter(row => readableDomain(row.domain).includes(wanted)) : rows),
        [rows, wanted],
    );

    return (
        <>
            <CardList
                underSwitcher
                items={revealed ? found : []}
                keyOf={row => `${row.suggested}:${row.domain}`}
                renderCard={({ suggested, ...row }) =>
                    suggested ? <SuggestionRow domain={row.domain} /> : <RuleRow {...row} onRemove={setToRemove} />
                }>
                {children}
                {rows.length === 0 ? (
                    <EmptyState
                        glyph={EMPTY_GLYPHS[kind]}
                        title={t(`empty.${kind}.title`)}
                        body={t(`empty.${kind}.body`)}
                    />
                ) : (
                    <SwitchRow
                        glyph={Eye}
                        title={t('showNames')}
                        detail={t(`rules.${kind}`, { count })}
                        value={revealed}
                        onChange={onReveal}
                    />
                )}
                {revealed && (rows.length >= SEARCHABLE_FROM || search !== '') && (
                    <Field {...SITE_INPUT} label={t('rules.search')} value={search} onChangeText={setSearch} />
                )}
                {revealed && rows.length > 0 && found.length === 0 && <Text color="muted">{t('rules.noMatch')}</Text>}
            </CardList>
            {revealed && toRemove !== null && (
                <ConfirmChange
                    change={ruleChange(toRemove, null)}
                    loosens={kind === 'block'}
                    title={t('rules.removeTitle')}
                    body={t(`rules.removeBody.${kind}`, { site: readableDomain(toRemove) })}
                    confirmLabel={t('rules.removeConfirm')}
                    onClose={() => setToRemove(null)}
                />
            )}
        </>
    );
};

export default RulesView;
