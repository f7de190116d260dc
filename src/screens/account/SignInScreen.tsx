import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Ebb from '../../components/Ebb';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectAccount, selectLinkSentTo, selectSignInStep } from '../../store/account/selectors';
import { cancelSignIn, sendLink } from '../../store/account/signIn';
import EmailForm from './EmailForm';
import ProviderButtons from './ProviderButtons';
import SignInSteps from './SignInSteps';

const SignInScreen: FC<ScreenProps<'SignIn'>> = ({ navigation, route }) => {
    const { t } = useTranslation('account');
    const dispatch = useAppDispatch();
    const { auth } = useServices();
    const account = useAppSelector(selectAccount);
    const underWay = useAppSelector(
        state => selectSignInStep(state).name !== 'idle' || selectLinkSentTo(state) !== null,
    );
    const [email, setEmail] = useState(account?.email ?? '');
    const emailOnly = route.params?.by === 'email' || !auth?.providers.length;

    useEffect(() => navigation.addListener('beforeRemove', () => dispatch(cancelSignIn)), [navigation, dispatch]);

    return (
        <Page title={t('signIn.title')} onBack={navigation.goBack}>
            {underWay && <Ebb minHeight={48} maxHeight={180} />}
            <SignInSteps>
                <Text variant="lead">{t(account ? 'signIn.again' : 'signIn.lead')}</Text>
                <Box gap="s">
                    <EmailForm
                        value={email}
                        submitLabel={t('signIn.sendLink')}
                        autoFocus={emailOnly}
                        onChange={setEmail}
                        onSubmit={address => dispatch(sendLink(address))}
                    />
                    <Text variant="caption">{t('signIn.discreet')}</Text>
                </Box>
                {!emailOnly && (
                    <Box gap="s">
                        <Box flexDirection="row" alignItems="center" gap="s" marginBottom="s">
                            <Box flex={1} height={1} backgroundColor="border" />
                            <Text variant="caption">{t('signIn.or')}</Text>
                            <Box flex={1} height={1} backgroundColor="border" />
                        </Box>
                        <ProviderButtons />
                    </Box>
                )}
            </SignInSteps>
        </Page>
    );
};

export default SignInScreen;
