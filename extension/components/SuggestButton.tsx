import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../src/components/Box';
import Button from '../../src/components/Button';
import Text from '../../src/components/Text';
import { interruptionChannel } from '../messaging/interruptionChannel';

/** Opens nothing: it leaves a suggestion to confirm in a calmer moment. */
const SuggestButton: FC = () => {
    const { t } = useTranslation('interruption', { keyPrefix: 'suggest' });
    const [status, setStatus] = useState<'ask' | 'noted' | 'failed'>('ask');
    const suggest = () =>
        interruptionChannel.ask('suggest').then(
            () => setStatus('noted'),
            () => setStatus('failed'),
        );

    return status === 'noted' ? (
        <Box minHeight={48} justifyContent="center">
            <Text role="status" variant="caption" textAlign="center">
                {t('noted')}
            </Text>
        </Box>
    ) : (
        <Button variant="quiet" label={t(status)} onPress={suggest} />
    );
};

export default SuggestButton;
