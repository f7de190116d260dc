import { useEffect, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../src/components/Box';
import Button from '../../src/components/Button';
import Text from '../../src/components/Text';
import { TEST_HOST } from '../../src/core/matching/causes';
import { formatAgo } from '../../src/utils/formatTime';
import { requestSiteAccess } from '../account/access';
import type { LiveStatus } from '../hooks/useStatus';
import { accountChannel } from '../messaging/accountChannel';
import ButtonRow from './ButtonRow';
import type { StepState } from './SetUpStep';

interface StepProps {
    status: LiveStatus;
    state: StepState;
}

export const SitesStep: FC<StepProps> = ({ status, state }) => {
    const { t } = useTranslation('companion');
    return state === 'done' ? (
        <Text color="muted">{t('sites.done')}</Text>
    ) : (
        <>
            <Text color="muted">{t('sites.why')}</Text>
            <StepButton state={state} label={t('sites.allow')} onPress={requestSiteAccess} />
            <Text variant="caption">{t(`sites.how.${status.product}`)}</Text>
        </>
    );
};

export const PrivateWindowsStep: FC<StepProps> = ({ status: { product }, state }) => {
    const { t } = useTranslation('companion');
    useEffect(() => {
        if (state === 'next') {
            void accountChannel.ask('expectReload');
        }
    }, [state]);

    // Firefox and Safari let no extension open their settings.
    const canOpenSettings = product === 'chrome' || product === 'edge';
    const openSettings = () => {
        void accountChannel.ask('expectReload');
        void chrome.tabs.create({ url: `${product}://extensions/?id=${chrome.runtime.id}` });
    };

    return state === 'done' ? (
        <Text color="muted">{t('privateWindows.done')}</Text>
    ) : (
        <>
            <Text color="muted">{t('privateWindows.why')}</Text>
            <Box role="list" gap="xs">
                {t(`privateWindows.how.${product}`, { returnObjects: true }).map((line, index) => (
                    <Box key={line} role="listitem" flexDirection="row">
                        <Text color="muted" minWidth={22}>{`${index + 1}.`}</Text>
                        <Text flexShrink={1}>{line}</Text>
                    </Box>
                ))}
            </Box>
            {canOpenSettings && <StepButton state={state} label={t('privateWindows.open')} onPress={openSettings} />}
        </>
    );
};

export const CheckStep: FC<StepProps> = ({ status: { pro, access, checkSeenAt, now }, state }) => {
    const { t } = useTranslation(['common', 'companion']);
    if (!pro || !access.sites) {
        return <Text color="muted">{t('companion:check.notYet')}</Text>;
    }
    return (
        <>
            <Text color="muted">
                {checkSeenAt === null
                    ? t('companion:check.why')
                    : t('companion:check.done', { ago: formatAgo(now - checkSeenAt, t) })}
            </Text>
            <StepButton
                state={state}
                label={t(state === 'done' ? 'companion:check.again' : 'companion:check.open')}
                onPress={() => chrome.tabs.create({ url: `https://${TEST_HOST}/` })}
            />
        </>
    );
};

const StepButton: FC<{ state: StepState; label: string; onPress: () => void }> = ({ state, ...button }) => (
    <ButtonRow>
        <Button variant={state === 'next' ? 'primary' : 'outline'} {...button} />
    </ButtonRow>
);
