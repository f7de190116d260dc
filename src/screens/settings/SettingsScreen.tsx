import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/Page';
import Section from '../../components/Section';
import Segments from '../../components/Segments';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSave } from '../../hooks/useSave';
import { APPEARANCES, changeLocalSettings } from '../../store/localSettings';
import AccountSection from '../account/AccountSection';
import DataSection from '../account/DataSection';
import HelpSection from './HelpSection';
import JourneySection from './JourneySection';
import NotificationsRow from './NotificationsRow';
import SiteNamesRow from './SiteNamesRow';

const SettingsScreen: FC = () => {
    const { t } = useTranslation('settings');
    const save = useSave();
    const appearance = useAppSelector(state => state.settings.appearance);
    return (
        <Page title={t('title')}>
            <AccountSection />
            <JourneySection />
            <Section title={t('app')}>
                <NotificationsRow />
                <SiteNamesRow />
            </Section>
            <Section title={t('appearance.title')}>
                <Segments
                    label={t('appearance.title')}
                    options={APPEARANCES}
                    value={appearance}
                    nameOf={option => t(`appearance.${option}`)}
                    onChange={chosen => save(changeLocalSettings({ appearance: chosen }))}
                />
            </Section>
            <DataSection />
            <HelpSection />
        </Page>
    );
};

export default SettingsScreen;
