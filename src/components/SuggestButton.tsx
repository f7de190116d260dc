import { useState, type FC } from 'react';
import Box from './Box';
import Button from './Button';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

type Status = 'ask' | 'noted' | 'failed';

interface SuggestButtonProps {
    textOf: (status: Status) => string;
    onSuggest: () => Promise<unknown>;
}

/** Opens nothing: it leaves a suggestion to confirm in a calmer moment. */
const SuggestButton: FC<SuggestButtonProps> = ({ textOf, onSuggest }) => {
    const [status, setStatus] = useState<Status>('ask');
    useAnnouncement(status !== 'ask' && textOf(status));
    const suggest = () =>
        onSuggest().then(
            () => setStatus('noted'),
            () => setStatus('failed'),
        );

    return status === 'noted' ? (
        <Box minHeight={48} justifyContent="center">
            <Text role="status" variant="caption" textAlign="center">
                {textOf(status)}
            </Text>
        </Box>
    ) : (
        <Button variant="quiet" label={textOf(status)} onPress={suggest} />
    );
};

export default SuggestButton;
