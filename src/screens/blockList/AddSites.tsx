import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Problem from '../../components/Problem';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { domainSet } from '../../core/matching/domainSet';
import type { SiteItem, SkipCause } from '../../core/protection/listItems';
import type { RuleKind } from '../../core/records/vocabulary';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWaitNote } from '../../hooks/useCoolingOff';
import { addSites, addTypedSites } from '../../store/protection/addSites';
import { selectRuleDomains } from '../../store/protection/selectors';
import { SITE_INPUT } from './siteText';
import { useListWording } from './useListWording';

interface AddSitesProps {
    kind: RuleKind;
    text: string;
    onChangeText: (text: string) => void;
}

interface Answer {
    note?: string;
    error?: string;
    movable?: SiteItem[];
}

const ALREADY_THERE: SkipCause[] = ['listed', 'on-other-list'];

const AddSites: FC<AddSitesProps> = ({ kind, text, onChangeText }) => {
    const { t } = useTranslation(['blockList', 'common']);
    const dispatch = useAppDispatch();
    const wording = useListWording();
    const waitNote = useWaitNote();
    const allowed = useAppSelector(selectRuleDomains).allow;
    const [{ note, error, movable = [] }, setAnswer] = useState<Answer>({});
    // `Problem` announces `error`, which a second announcement would interrupt.
    useAnnouncement(!error && note);

    const noteOn = (added: readonly SiteItem[]): string => {
        const addedDomains = new Set(added.map(site => site.domain));
        const isAllowed = domainSet(allowed.filter(domain => !addedDomains.has(domain)));
        return [
            added.length > 0 && ((kind === 'allow' && waitNote) || t('add.added', { count: added.length })),
            added.some(site => site.hadPath) && t('add.wholeSite'),
            added.some(site => site.kind === 'block' && isAllowed(site.domain)) && t('add.outranked'),
        ]
            .filter(Boolean)
            .join(' ');
    };

    const add = async (): Promise<Answer> => {
        const result = await dispatch(addTypedSites(text, kind));
        if ('refusal' in result) {
            return { error: result.refusal === 'nothing' ? t('causes.empty') : wording.refused(result.refusal) };
        }
        if (result.overLimit > 0) {
            return { error: wording.full(result.overLimit) };
        }
        const left = result.skipped.filter(item => item.problem !== 'repeat');
        if (left[0] && left.length === 1 && result.add.length === 0) {
            const cause = ALREADY_THERE.includes(left[0].problem) ? 'listed' : left[0].problem;
            return { error: t(`causes.${cause}`), movable: result.movable };
        }
        if (result.add.length > 0) {
            onChangeText(left.map(item => item.text).join(', '));
        }
        return { note: noteOn(result.add), error: wording.skipped(left), movable: result.movable };
    };

    const move = async (): Promise<Answer> => {
        await dispatch(addSites(movable));
        const moved = new Set(movable.map(site => site.text));
        onChangeText(
            text
                .split(/[\s,]+/)
                .filter(entry => entry && !moved.has(entry))
                .join(', '),
        );
        return { note: noteOn(movable) };
    };

    const run = (job: () => Promise<Answer>) =>
        job().then(setAnswer, () => setAnswer({ error: t('common:saveFailed') }));

    return (
        <Box gap="s" marginBottom="s">
            <Box flexDirection="row" alignItems="flex-end" gap="s">
                <Box flex={1}>
                    <Field
                        {...SITE_INPUT}
                        inputMode="url"
                        enterKeyHint="done"
                        label={t(`add.label.${kind}`)}
                        placeholder={t('add.placeholder')}
                        value={text}
                        onChangeText={next => {
                            setAnswer({});
                            onChangeText(next);
                        }}
                        onSubmitEditing={() => run(add)}
                    />
                </Box>
                <Button label={t('add.submit')} spokenLabel={t(`add.submitTo.${kind}`)} onPress={() => run(add)} />
            </Box>
            {Boolean(note) && (
                <Text variant="label" color="blue" role="status">
                    {note}
                </Text>
            )}
            <Problem text={error} />
            {movable.length > 0 && <Button variant="outline" label={t(`add.move.${kind}`)} onPress={() => run(move)} />}
        </Box>
    );
};

export default AddSites;
