import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { flashed } from '../../store/sessionSlice';

const LegalLinks: FC = () => {
    const { t } = useTranslation('paywall');
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { links, legalUrls } = useServices();
    const { termsUrl, privacyPolicyUrl } = legalUrls;

    const openUrl = (url: string) =>
        links.open(url).catch(() => dispatch(flashed({ text: t('legal.openFailed', { url }), tone: 'problem' })));

    return (
        <Box flexDirection="row" flexWrap="wrap" justifyContent="center" columnGap="xl">
            {termsUrl !== null && <TextLink label={t('legal.terms')} onPress={() => openUrl(termsUrl)} />}
            {privacyPolicyUrl !== null ? (
                <TextLink label={t('legal.privacyPolicy')} onPress={() => openUrl(privacyPolicyUrl)} />
            ) : (
                <TextLink label={t('legal.privacySummary')} onPress={() => navigation.navigate('About')} />
            )}
        </Box>
    );
};

const TextLink: FC<{ label: string; onPress: () => void }> = ({ label, onPress }) => (
    <Tappable onPress={onPress}>
        <Text variant="label" color="blue">
            {label}
        </Text>
    </Tappable>
);

export default LegalLinks;
