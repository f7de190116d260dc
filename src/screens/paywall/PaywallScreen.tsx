import Drama from 'lucide-react-native/icons/drama';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Shield from 'lucide-react-native/icons/shield';
import X from 'lucide-react-native/icons/x';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Ebb from '../../components/Ebb';
import Fact from '../../components/Fact';
import GlyphButton from '../../components/GlyphButton';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../context/ServicesContext';
import { usePro } from '../../hooks/usePro';
import type { ScreenProps } from '../../navigation/routes';
import Checkout from './Checkout';
import LegalLinks from './LegalLinks';

const BENEFITS = [
    { name: 'blocking', glyph: Shield, accent: 'coral' },
    { name: 'styles', glyph: Drama, accent: 'blue' },
    { name: 'sync', glyph: MonitorSmartphone, accent: 'green' },
] as const;

const PaywallScreen: FC<ScreenProps<'Paywall'>> = ({ navigation }) => {
    const { t } = useTranslation(['paywall', 'common']);
    const close = <GlyphButton glyph={X} label={t('common:close')} onPress={navigation.goBack} />;
    return (
        <Page title={t('title')} headerAction={close}>
            <Ebb minHeight={48} />
            <Box gap="m">
                <Text variant="title" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
                    {t('headline')}
                </Text>
                {BENEFITS.map(({ name, glyph, accent }) => (
                    <Fact
                        key={name}
                        glyph={glyph}
                        accent={accent}
                        title={t(`benefits.${name}.title`)}
                        text={t(`benefits.${name}.body`)}
                    />
                ))}
                <Text variant="caption">{t('free')}</Text>
            </Box>
            <Box>
                <Offer onDone={navigation.goBack} />
                <LegalLinks />
            </Box>
        </Page>
    );
};

const Offer: FC<{ onDone: () => void }> = ({ onDone }) => {
    const { t } = useTranslation(['paywall', 'common']);
    const { billing } = useServices();
    const pro = usePro();
    useAnnouncement(pro && t('active.title'));
    if (billing && !pro) {
        return <Checkout billing={billing} />;
    }
    return (
        <Box gap="s">
            {pro ? (
                <Notice accent="green" glyph={BadgeCheck} title={t('active.title')} text={t('active.body')} />
            ) : (
                <Notice title={t('unavailable.title')} text={t('unavailable.body')} />
            )}
            <Button label={t('common:continue')} onPress={onDone} />
        </Box>
    );
};

export default PaywallScreen;
