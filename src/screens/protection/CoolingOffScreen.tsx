import Eye from 'lucide-react-native/icons/eye';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import Page from '../../components/Page';
import Stepper from '../../components/Stepper';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { changeKey } from '../../core/protection/changes';
import { LIMITS } from '../../core/records/vocabulary';
import { useAppSelector } from '../../hooks/useAppStore';
import { useReveal } from '../../hooks/useReveal';
import { useSave } from '../../hooks/useSave';
import type { ScreenProps } from '../../navigation/routes';
import { cancelPending, requestChanges } from '../../store/protection/coolingOff';
import { selectPending } from '../../store/protection/selectors';
import { selectPreferences } from '../../store/selectors';
import PendingRow from './PendingRow';

const HOURS = { min: 1, max: LIMITS.coolingOffHours };
// Long enough to sleep on it.
const SUGGESTED_HOURS = 8;

const CoolingOffScreen: FC<ScreenProps<'CoolingOff'>> = ({ navigation }) => {
    const { t } = useTranslation(['coolingOff', 'blockList', 'common']);
    const save = useSave();
    const hours = useAppSelector(selectPreferences).coolingOffHours;
    const pending = useAppSelector(selectPending);
    const [revealed, setRevealed] = useReveal();
    // A longer wait cannot be taken back at once, so the stepper only drafts it.
    const [draft, setDraft] = useState<number | null>(null);
    const count = draft ?? (hours || SUGGESTED_HOURS);

    const request = async (value: number) => {
        if (await save(requestChanges([{ subject: 'coolingOffHours', value }]))) {
            setDraft(null);
        }
    };
    const isEnding = pending.some(({ change }) => change.subject === 'coolingOffHours' && change.value === 0);
    const footer =
        count === hours ? (
            !isEnding && <Button variant="outline" label={t('turnOff')} onPress={() => request(0)} />
        ) : (
            <Button label={hours === 0 ? t('turnOn') : t('change', { count })} onPress={() => request(count)} />
        );

    return (
        <Page title={t('title')} onBack={navigation.goBack} scrolls={false} footer={footer}>
            <CardList
                items={pending}
                keyOf={entry => changeKey(entry.change)}
                renderCard={entry => <PendingRow pending={entry} revealed={revealed} />}>
                <Text variant="lead" marginBottom="s">
                    {t('lead')}
                </Text>
                <Stepper
                    title={t('wait')}
                    detail={hours > 0 ? t('on', { count: hours }) : t('common:off')}
                    value={count}
                    text={t('hours', { count })}
                    range={HOURS}
                    onChange={setDraft}
                />
                <Box gap="s">
                    <Text variant="caption">{t('covers')}</Text>
                    <Text variant="caption">{t('honest')}</Text>
                </Box>
                {pending.length > 0 && (
                    <Box flexDirection="row" flexWrap="wrap" alignItems="center" marginTop="s">
                        <Box flexGrow={1}>
                            <Text variant="heading" role="heading" aria-level={2}>
                                {t('waiting')}
                            </Text>
                        </Box>
                        {pending.length > 1 && (
                            <Button
                                variant="quiet"
                                label={t('cancelAll')}
                                onPress={() => save(cancelPending(pending.map(entry => entry.change)))}
                            />
                        )}
                    </Box>
                )}
                {pending.some(entry => entry.change.subject === 'rule') && (
                    <SwitchRow glyph={Eye} title={t('blockList:showNames')} value={revealed} onChange={setRevealed} />
                )}
            </CardList>
        </Page>
    );
};

export default CoolingOffScreen;
