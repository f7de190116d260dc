import Ban from 'lucide-react-native/icons/ban';
import Blend from 'lucide-react-native/icons/blend';
import Plus from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Card from '../../components/Card';
import Glyph from '../../components/Glyph';
import SwitchRow from '../../components/SwitchRow';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { MIXED_SITES, type MixedSite } from '../../core/matching/mixedSites';
import { ruleChange } from '../../core/protection/changes';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLeft } from '../../hooks/useCoolingOff';
import { useSave } from '../../hooks/useSave';
import { requestChanges } from '../../store/protection/coolingOff';
import { selectPendingFor, selectProtectionNotes, selectRuleDomains } from '../../store/protection/selectors';
import { protectionNotes } from '../../store/protection/state';
import { useQuickAdd } from './useQuickAdd';

const MixedSites: FC = () => {
    const { t } = useTranslation('blockList');
    const save = useSave();
    const shown = useAppSelector(selectProtectionNotes).suggestMixedSites;
    return (
        <Box gap="s">
            <SwitchRow
                glyph={Blend}
                title={t('mixed.title')}
                detail={t('mixed.detail')}
                value={shown}
                onChange={suggestMixedSites => save(protectionNotes.update(notes => ({ ...notes, suggestMixedSites })))}
            />
            {shown && (
                <>
                    <Text variant="caption">{t('mixed.hint')}</Text>
                    <Box flexDirection="row" flexWrap="wrap" columnGap="s">
                        {MIXED_SITES.map(site => (
                            <SiteChip key={site.name} {...site} />
                        ))}
                    </Box>
                </>
            )}
        </Box>
    );
};

const SiteChip: FC<MixedSite> = ({ name, domains }) => {
    const { t } = useTranslation('blockList');
    const save = useSave();
    const add = useQuickAdd();
    const timeLeft = useTimeLeft();
    const { block } = useAppSelector(selectRuleDomains);
    const blocked = domains.every(domain => block.includes(domain));
    const pending = useAppSelector(state => selectPendingFor(state, ruleChange(domains[0], null)));
    const unblock = () => save(requestChanges(domains.map(domain => ruleChange(domain, null))));
    return (
        <Box maxWidth="100%">
            <Tappable
                role="checkbox"
                aria-checked={blocked}
                onPress={blocked && !pending ? unblock : () => add(domains, 'block')}>
                <Card
                    flexDirection="row"
                    alignItems="center"
                    gap="xs"
                    paddingHorizontal="s"
                    paddingVertical="xs"
                    minHeight={36}
                    borderColor={blocked ? 'green' : 'border'}
                    backgroundColor={blocked ? 'greenWash' : 'card'}>
                    <Glyph shape={blocked ? Ban : Plus} color={blocked ? 'green' : 'muted'} size={16} />
                    <Box flexShrink={1}>
                        <Text>{pending ? t('mixed.leaving', { name, time: timeLeft(pending) }) : name}</Text>
                    </Box>
                </Card>
            </Tappable>
        </Box>
    );
};

export default MixedSites;
