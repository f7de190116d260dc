import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Segments from '../../components/Segments';
import { RULE_KINDS } from '../../core/records/vocabulary';
import { useReveal } from '../../hooks/useReveal';
import type { ScreenProps } from '../../navigation/routes';
import AddSites from './AddSites';
import BuiltInView from './BuiltInView';
import ListNotices from './ListNotices';
import RulesView from './RulesView';

const VIEWS = [...RULE_KINDS, 'builtIn'] as const;

const BlockListScreen: FC<ScreenProps<'BlockList'>> = ({ navigation }) => {
    const { t } = useTranslation('blockList');
    const [view, setView] = useState<(typeof VIEWS)[number]>('block');
    const [revealed, setRevealed] = useReveal();
    const [draft, setDraft] = useState('');

    const reviewSuggestions = () => {
        setView('allow');
        setRevealed(true);
    };

    return (
        <Page
            title={t('title')}
            onBack={navigation.goBack}
            headerAction={
                <Button variant="quiet" label={t('import.open')} onPress={() => navigation.navigate('ImportList')} />
            }
            switcher={
                <Segments
                    label={t('view')}
                    options={VIEWS}
                    value={view}
                    nameOf={name => t(`views.${name}`)}
                    onChange={setView}
                />
            }
            scrolls={view === 'builtIn'}>
            {view === 'builtIn' ? (
                <BuiltInView />
            ) : (
                <RulesView key={view} kind={view} revealed={revealed} onReveal={setRevealed}>
                    <AddSites kind={view} text={draft} onChangeText={setDraft} />
                    <ListNotices onReviewSuggestions={view === 'allow' && revealed ? undefined : reviewSuggestions} />
                </RulesView>
            )}
        </Page>
    );
};

export default BlockListScreen;
