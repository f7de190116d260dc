import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../src/components/Box';
import Notice from '../../src/components/Notice';
import Text from '../../src/components/Text';
import { Mark } from '../../src/components/Wordmark';
import { CONTENT_WIDTH } from '../../src/theme';
import { useStatus, type LiveStatus } from '../hooks/useStatus';
import { CheckStep, PrivateWindowsStep, SitesStep } from './AccessSteps';
import AccountStep from './AccountStep';
import NoAnswer from './NoAnswer';
import SetUpStep from './SetUpStep';

const FirstRunPage: FC = () => {
    const { status, failed } = useStatus();
    return (
        <Box role="main" alignSelf="center" width="100%" maxWidth={CONTENT_WIDTH} padding="m" paddingVertical="xl">
            {failed && <NoAnswer />}
            {status && <Steps status={status} />}
        </Box>
    );
};

const Steps: FC<{ status: LiveStatus }> = ({ status }) => {
    const { t } = useTranslation('companion');
    const { standing, access, pro, checkSeenAt } = status;
    const followsApp = standing.kind === 'app';
    const steps = [
        {
            name: followsApp ? 'app' : 'link',
            Body: AccountStep,
            done: pro && (followsApp || standing.kind === 'linked'),
        },
        { name: 'sites', Body: SitesStep, done: access.sites },
        { name: 'privateWindows', Body: PrivateWindowsStep, done: access.privateWindows },
        { name: 'check', Body: CheckStep, done: pro && access.sites && checkSeenAt !== null },
    ] as const;
    const left = steps.filter(step => !step.done);

    return (
        <Box gap="s">
            <Box
                flexDirection="row"
                flexWrap="wrap"
                alignItems="center"
                columnGap="s"
                paddingBottom="s"
                borderBottomWidth={1}
                borderColor="border">
                <Mark size={30} />
                <Text variant="title" role="heading" flexGrow={1}>
                    {t('setUp.title')}
                </Text>
                <Text variant="label" role="status">
                    {t('setUp.progress', { done: steps.length - left.length, total: steps.length })}
                </Text>
            </Box>
            <Text color="muted" marginBottom="s">
                {t('setUp.lead')}
            </Text>
            {left.length === 0 && (
                <Notice
                    accent="green"
                    glyph={ShieldCheck}
                    title={t('setUp.ready.title')}
                    text={t(followsApp ? 'setUp.ready.mobile' : 'setUp.ready.desktop')}
                />
            )}
            {steps.map((step, index) => {
                const pending = step === left[0] ? 'next' : 'later';
                const state = step.done ? 'done' : pending;
                return (
                    <SetUpStep key={step.name} number={index + 1} title={t(`${step.name}.title`)} state={state}>
                        <step.Body status={status} state={state} />
                    </SetUpStep>
                );
            })}
        </Box>
    );
};

export default FirstRunPage;
