import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../src/components/Box';
import Button from '../../src/components/Button';
import Notice from '../../src/components/Notice';
import Problem from '../../src/components/Problem';
import Text from '../../src/components/Text';
import { useRequest } from '../hooks/useRequest';
import type { LiveStatus } from '../hooks/useStatus';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { accountChannel } from '../messaging/accountChannel';
import ButtonRow from './ButtonRow';
import LinkForm from './LinkForm';

interface AccountStepProps {
    status: LiveStatus;
}

const AccountStep: FC<AccountStepProps> = ({ status: { standing, lapsed, now } }) => {
    const { t } = useTranslation('companion');
    const summary = useSyncSummary(standing, now);
    const proNotice = lapsed && (
        <Notice accent="coral" glyph={CircleAlert} title={t('blocking.off')} text={t('blocking.needsPro')} />
    );

    switch (standing.kind) {
        case 'noAccounts':
            return <Text color="muted">{t('link.noAccounts')}</Text>;
        case 'unlinked':
            return <LinkForm standing={standing} />;
        case 'linked':
            return (
                <>
                    <Text color="muted">{`${t('link.linkedAs', { label: standing.label })} ${summary}`}</Text>
                    {proNotice}
                    <Unlink unsent={standing.waiting + standing.refused} />
                </>
            );
        case 'app':
            return (
                <>
                    <Text color="muted">{standing.hasSnapshot ? summary : t('app.how')}</Text>
                    {proNotice}
                    {(lapsed || !standing.hasSnapshot) && (
                        <ButtonRow>
                            <Button label={t('app.open')} onPress={() => location.assign('ebbline://')} />
                        </ButtonRow>
                    )}
                </>
            );
    }
};

const Unlink: FC<{ unsent: number }> = ({ unsent }) => {
    const { t } = useTranslation(['companion', 'common']);
    const [asking, setAsking] = useState(false);
    const { run, busy, failed } = useRequest();
    const unlink = () => run(() => accountChannel.ask('unlink'));

    return asking ? (
        <Box gap="xs" paddingTop="s" borderTopWidth={1} borderColor="border">
            <Text variant="strong" role="alert">
                {t('unlink.title')}
            </Text>
            <Text color="muted">{t('unlink.body')}</Text>
            <Problem text={unsent > 0 && t('unlink.unsent', { count: unsent })} />
            <Problem text={failed && t('common:saveFailed')} />
            <ButtonRow>
                <Button variant="outline" label={t('unlink.stay')} disabled={busy} onPress={() => setAsking(false)} />
                <Button variant="danger" label={t('unlink.confirm')} busy={busy} onPress={unlink} />
            </ButtonRow>
        </Box>
    ) : (
        <ButtonRow>
            <Button variant="outline" label={t('unlink.start')} onPress={() => setAsking(true)} />
        </ButtonRow>
    );
};

export default AccountStep;
