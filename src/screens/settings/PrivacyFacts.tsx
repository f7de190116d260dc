import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import RowCard from '../../components/RowCard';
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
            {facts.map(([fact, glyph]) => (
                <RowCard
                    key={fact}
                    glyph={glyph}
                    glyphColor="green"
                    title={t(`privacy.${fact}.title`)}
                    detail={t(`privacy.${fact}.body`)}
                />
            ))}
            <SiteNamesRow />
        </Section>
    );
};

export default PrivacyFacts;
