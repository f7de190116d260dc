import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/Page';
import Section from '../../components/Section';
import Text from '../../components/Text';
import PrivacyFacts from './PrivacyFacts';

const AboutScreen: FC = () => {
    const { t } = useTranslation('settings');
    const navigation = useNavigation();
    return (
        <Page title={t('about.title')} onBack={navigation.goBack}>
            <Text>{t('about.care')}</Text>
            <PrivacyFacts />
            <Section title={t('about.credits')}>
                <Text color="muted">{t('about.creditsBody')}</Text>
            </Section>
        </Page>
    );
};

export default AboutScreen;
