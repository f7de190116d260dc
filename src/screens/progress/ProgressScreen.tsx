import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/Page';
import Segments from '../../components/Segments';
import HistoryView from './HistoryView';
import OverviewView from './OverviewView';
import PatternsView from './PatternsView';

const VIEW_NAMES = ['overview', 'patterns', 'history'] as const;
const views = { overview: OverviewView, patterns: PatternsView, history: HistoryView };

const ProgressScreen: FC = () => {
    const { t } = useTranslation('progress');
    const [name, setName] = useState<keyof typeof views>('overview');
    const Shown = views[name];
    const switcher = (
        <Segments
            label={t('views.label')}
            options={VIEW_NAMES}
            value={name}
            nameOf={option => t(`views.${option}`)}
            onChange={setName}
        />
    );
    return (
        <Page title={t('title')} switcher={switcher} contentKey={name} scrolls={name !== 'history'}>
            <Shown />
        </Page>
    );
};

export default ProgressScreen;
