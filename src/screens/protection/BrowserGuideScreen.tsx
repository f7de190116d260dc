import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useProtection } from '../../hooks/useProtection';
import { useSystemCall } from '../../hooks/useSystemCall';
import type { ScreenProps } from '../../navigation/routes';
import BrowserLayerRow from './BrowserLayerRow';

const BrowserGuideScreen: FC<ScreenProps<'BrowserGuide'>> = ({ navigation }) => {
    const { t } = useTranslation(['protection', 'common']);
    const { protection } = useServices();
    const call = useSystemCall();
    const { platform, browser, status, warnings } = useProtection();
    const isSetUp = (browser === 'on' || browser === 'needsPro') && !warnings.includes('privateWindows');
    const needsConsent = platform === 'android' && (status?.browserState ?? 'off') === 'off';
    const openSettings = () =>
        needsConsent
            ? navigation.navigate('Consent', { layer: 'browser' })
            : call(protection.openSystemSettings('browserLayer'));

    const footer = (
        <>
            {isSetUp && <Button label={t('common:done')} onPress={navigation.goBack} />}
            <Button variant={isSetUp ? 'quiet' : 'primary'} label={t('guide.open')} onPress={openSettings} />
        </>
    );

    return (
        <Page title={t(`layers.${platform}.browser`)} onBack={navigation.goBack} footer={footer}>
            <Text variant="lead">{t(`guide.${platform}.lead`)}</Text>
            <Box gap="m">
                {t(`guide.${platform}.steps`, { returnObjects: true }).map((text, index) => (
                    <Instruction key={text} number={index + 1} text={text} />
                ))}
            </Box>
            <BrowserLayerRow />
            <Text variant="caption">{t(`guide.${platform}.note`)}</Text>
        </Page>
    );
};

const Instruction: FC<{ number: number; text: string }> = ({ number, text }) => (
    <Box flexDirection="row" alignItems="flex-start" gap="s">
        <Box minWidth={30} padding="xs" alignItems="center" borderRadius="pill" backgroundColor="blueWash">
            <Text variant="strong" color="blue">
                {number}
            </Text>
        </Box>
        <Box flex={1} paddingTop="xs">
            <Text>{text}</Text>
        </Box>
    </Box>
);

export default BrowserGuideScreen;
