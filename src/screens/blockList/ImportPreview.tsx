import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Problem from '../../components/Problem';
import RowCard from '../../components/RowCard';
import Segments from '../../components/Segments';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { readableDomain } from '../../core/domains/host';
import { isSite, type ListItem } from '../../core/protection/listItems';
import { planAdditions } from '../../core/protection/planAdditions';
import type { SiteList } from '../../core/protection/readList';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWaitNote } from '../../hooks/useCoolingOff';
import { useSave } from '../../hooks/useSave';
import { addSites } from '../../store/protection/addSites';
import { selectLiveRules } from '../../store/protection/selectors';
import { flashed } from '../../store/sessionSlice';
import { quotable } from './siteText';
import { useListWording } from './useListWording';

interface ImportPreviewProps {
    list: SiteList;
    onBack: () => void;
    onSaved: () => void;
}

const PARTS = ['add', 'skipped'] as const;

const ImportPreview: FC<ImportPreviewProps> = ({ list: { items, hadSchedules }, onBack, onSaved }) => {
    const { t } = useTranslation('blockList');
    const save = useSave();
    const wording = useListWording();
    // As they were on opening, so that the preview does not empty itself while the screen slides away.
    const [rules] = useState(useAppSelector(selectLiveRules));
    const [widen, setWiden] = useState(false);
    const [saving, setSaving] = useState(false);
    // An exception for one page is never widened: it would open the whole site.
    const plan = useMemo(
        () => planAdditions(items, rules, site => widen && site.kind === 'block'),
        [items, rules, widen],
    );
    const [part, setPart] = useState<(typeof PARTS)[number]>(plan.add.length > 0 ? 'add' : 'skipped');
    const partial = items.filter(item => isSite(item) && item.hadPath && item.kind === 'block').length;

    const confirm = async () => {
        setSaving(true);
        await save(async dispatch => {
            const count = plan.add.length - (await dispatch(addSites(plan.add))).length;
            if (count > 0) {
                dispatch(flashed({ text: t('add.added', { count }), tone: 'neutral' }));
            }
            onSaved();
        });
        setSaving(false);
    };

    const footer = (
        <>
            <Problem text={plan.overLimit > 0 && wording.full(plan.overLimit)} />
            <Button
                label={t('import.save', { count: plan.add.length })}
                disabled={plan.add.length === 0 || plan.overLimit > 0}
                busy={saving}
                onPress={confirm}
            />
        </>
    );
    const switcher = (
        <Segments
            label={t('import.outcome')}
            options={PARTS}
            value={part}
            nameOf={name => t(`import.${name}`, { count: plan[name].length })}
            onChange={setPart}
        />
    );

    return (
        <Page title={t('import.title')} onBack={onBack} switcher={switcher} footer={footer} scrolls={false}>
            <CardList<ListItem>
                key={part}
                underSwitcher
                items={plan[part]}
                keyOf={(_item, index) => String(index)}
                renderCard={item => <ItemRow item={item} />}>
                {hadSchedules && part === 'add' && <Notice text={t('import.schedules')} />}
                {partial > 0 && (
                    <SwitchRow
                        title={t('import.widen')}
                        detail={t('import.widenDetail', { count: partial })}
                        value={widen}
                        onChange={setWiden}
                    />
                )}
                <Text variant="label" marginTop="xs">
                    {t(plan[part].length > 0 ? `import.some.${part}` : `import.none.${part}`)}
                </Text>
            </CardList>
        </Page>
    );
};

const ItemRow: FC<{ item: ListItem }> = ({ item }) => {
    const { t } = useTranslation('blockList');
    const waitNote = useWaitNote();
    const text = quotable(item.text);
    if (!isSite(item)) {
        return <RowCard title={text} detail={t(`causes.${item.problem}`)} />;
    }
    return (
        <RowCard
            {...looks[item.kind]}
            title={readableDomain(item.domain)}
            detail={item.hadPath ? t('import.widened', { text }) : t(`import.kinds.${item.kind}`)}>
            {item.kind === 'allow' && waitNote !== '' && <Text variant="caption">{waitNote}</Text>}
        </RowCard>
    );
};

const looks = { block: { glyph: Ban, glyphColor: 'green' }, allow: { glyph: Check, glyphColor: 'blue' } } as const;

export default ImportPreview;
