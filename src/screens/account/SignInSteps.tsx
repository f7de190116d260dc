import Info from 'lucide-react-native/icons/info';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type FC, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Glyph, { type GlyphShape } from '../../components/Glyph';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import Waiting from '../../components/Waiting';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSave } from '../../hooks/useSave';
import { selectLinkSentTo, selectSignInStep } from '../../store/account/selectors';
import { awaitLinkAt, cancelSignIn, retrySignIn, sendLink, signInWithLink } from '../../store/account/signIn';
import type { SignInStep } from '../../store/account/state';
import EmailForm from './EmailForm';
import RecordsQuestion from './RecordsQuestion';

interface SignInStepsProps {
    /** The ways to sign in, shown until one is under way. */
    children: ReactNode;
}

type StepProps<Name> = Omit<Extract<SignInStep, { name: Name }>, 'name'>;

const SignInSteps: FC<SignInStepsProps> = ({ children }) => {
    const { t } = useTranslation(['account', 'common']);
    const dispatch = useAppDispatch();
    const step = useAppSelector(selectSignInStep);
    const email = useAppSelector(selectLinkSentTo);

    if (!useServices().auth) {
        return <Notice text={t('notSetUp')} />;
    }
    switch (step.name) {
        case 'idle':
            return email === null ? (
                children
            ) : (
                <StepCard glyph={MailCheck} title={t('signIn.sent.title')} body={t('signIn.sent.body', { email })}>
                    <Button
                        variant="outline"
                        label={t('signIn.sent.again')}
                        onPress={() => dispatch(sendLink(email))}
                    />
                </StepCard>
            );
        case 'failed':
            return <Failure problem={step.problem} />;
        case 'needsEmail':
            return <ConfirmEmail link={step.link} wrongEmail={step.wrongEmail} />;
        case 'asking':
            return <RecordsQuestion question={step.question} email={step.email ?? t('unnamed')} />;
        default:
            return (
                <Card borderRadius="l">
                    <Waiting label={t(step.name === 'working' ? 'signIn.working' : 'signIn.saving')} />
                    <Button
                        variant="outline"
                        label={t('common:cancel')}
                        disabled={step.name !== 'working'}
                        onPress={() => dispatch(cancelSignIn)}
                    />
                </Card>
            );
    }
};

const StepCard: FC<{ glyph: GlyphShape; title: string; body: string; children: ReactNode }> = props => {
    const { t } = useTranslation('account');
    const save = useSave();
    useAnnouncement(`${props.title}. ${props.body}`);
    return (
        <Card borderRadius="l" gap="xs" paddingBottom="xs">
            <Box accessible gap="xs" marginBottom="s">
                <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s">
                    <Glyph shape={props.glyph} color="blue" />
                    <Text variant="heading">{props.title}</Text>
                </Box>
                <Text color="muted">{props.body}</Text>
            </Box>
            {props.children}
            <Button variant="quiet" label={t('signIn.otherWay')} onPress={() => save(awaitLinkAt(null))} />
        </Card>
    );
};

const Failure: FC<StepProps<'failed'>> = ({ problem }) => {
    const { t } = useTranslation(['account', 'common']);
    const dispatch = useAppDispatch();
    const email = useAppSelector(selectLinkSentTo);
    const mayPass = problem !== 'linkSpent' && problem !== 'wrongEmail' && problem !== 'otherMethod';
    return (
        <StepCard
            glyph={Info}
            title={t(`signIn.problems.${problem}.title`)}
            body={t(`signIn.problems.${problem}.body`)}>
            {mayPass && <Button label={t('common:retry')} onPress={() => dispatch(retrySignIn)} />}
            {problem === 'linkSpent' && (
                <Button
                    label={t('signIn.sent.again')}
                    onPress={() => (email === null ? dispatch(cancelSignIn) : dispatch(sendLink(email)))}
                />
            )}
        </StepCard>
    );
};

const ConfirmEmail: FC<StepProps<'needsEmail'>> = ({ link, wrongEmail }) => {
    const { t } = useTranslation(['account', 'common']);
    const dispatch = useAppDispatch();
    const [email, setEmail] = useState(wrongEmail ?? '');
    return (
        <StepCard glyph={MailOpen} title={t('signIn.confirmEmail.title')} body={t('signIn.confirmEmail.body')}>
            <EmailForm
                value={email}
                submitLabel={t('common:continue')}
                error={email === wrongEmail ? t('signIn.confirmEmail.wrong') : null}
                onChange={setEmail}
                onSubmit={address => dispatch(signInWithLink(address, link))}
            />
        </StepCard>
    );
};

export default SignInSteps;
