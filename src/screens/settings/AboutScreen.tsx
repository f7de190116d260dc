import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import artNotice from '../../assets/content/notice.json';
import Page from '../../components/Page';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { BUNDLED_LIST_EDITION } from '../../core/matching/bundledList';
import PrivacyFacts from './PrivacyFacts';

const AboutScreen: FC = () => {
    const { t } = useTranslation('settings');
    const navigation = useNavigation();
    const { credits } = BUNDLED_LIST_EDITION;
    return (
        <Page title={t('about.title')} onBack={navigation.goBack}>
            <Text>{t('about.care')}</Text>
            <PrivacyFacts />
            <Section title={t('about.credits')}>
                <Text color="muted">{t('about.creditsBody')}</Text>
                {credits.length > 0 && <Text color="muted">{[t('about.listCredits'), ...credits].join('\n')}</Text>}
                <Text variant="caption">{artNotice.join('\n\n')}</Text>
            </Section>
        </Page>
    );
};

export default AboutScreen;
