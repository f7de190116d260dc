import { useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../useAnnouncement';
import PlayerButton from './PlayerButton';
import PlayerText from './PlayerText';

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
        <View style={styles.status}>
            <PlayerText role="status" variant="caption" textAlign="center">
                {textOf(status)}
            </PlayerText>
        </View>
    ) : (
        <PlayerButton variant="quiet" label={textOf(status)} onPress={suggest} />
    );
};

const styles = StyleSheet.create({
    status: { minHeight: 48, justifyContent: 'center' },
});

export default SuggestButton;
