import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Fact from '../../components/Fact';
import Section from '../../components/Section';
import SiteNamesRow from './SiteNamesRow';

const facts = [
    ['matching', Smartphone],
    ['ads', EyeOff],
    ['kept', FileText],
] as const;

const PrivacyFacts: FC = () => {
    const { t } = useTranslation('settings');
    return (
        <Section title={t('about.privacy')}>
            <Box gap="m" marginVertical="xs">
                {facts.map(([fact, glyph]) => (
                    <Fact
                        key={fact}
                        glyph={glyph}
                        accent="green"
                        title={t(`privacy.${fact}.title`)}
                        text={t(`privacy.${fact}.body`)}
                    />
                ))}
            </Box>
            <SiteNamesRow />
        </Section>
    );
};

export default PrivacyFacts;
