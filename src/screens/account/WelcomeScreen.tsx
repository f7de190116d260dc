import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Ebb from '../../components/Ebb';
import Page from '../../components/Page';
import Text from '../../components/Text';
import Wordmark from '../../components/Wordmark';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useSave } from '../../hooks/useSave';
import { cancelSignIn } from '../../store/account/signIn';
import { changeLocalSettings } from '../../store/localSettings';
import ProviderButtons from './ProviderButtons';
import SignInSteps from './SignInSteps';

const WelcomeScreen: FC = () => {
    const { t } = useTranslation(['account', 'common']);
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const save = useSave();
    const { auth } = useServices();

    const skip = () => {
        dispatch(cancelSignIn);
        return save(changeLocalSettings({ stage: 'onboarding' }));
    };

    return (
        <Page>
            <Wordmark />
            <Ebb minHeight={48} />
            <Box gap="s">
                <Text variant="display" role="heading" aria-level={1} maxFontSizeMultiplier={1.4} style={styles.line}>
                    {t('common:tagline')}
                </Text>
                <Text variant="lead">{t('welcome.lead')}</Text>
                <Text color="muted">{t('welcome.promise')}</Text>
            </Box>
            <Box gap="s">
                <SignInSteps>
                    <ProviderButtons />
                    <Button
                        variant={auth?.providers.length ? 'outline' : 'primary'}
                        glyph={Mail}
                        label={t('signIn.email')}
                        onPress={() => navigation.navigate('SignIn', { by: 'email' })}
                    />
                </SignInSteps>
                <Button variant={auth ? 'quiet' : 'primary'} label={t('welcome.skip')} onPress={skip} />
            </Box>
        </Page>
    );
};

const styles = StyleSheet.create({
    line: { fontSize: 48, lineHeight: 54, letterSpacing: -1.4 },
});

export default WelcomeScreen;
