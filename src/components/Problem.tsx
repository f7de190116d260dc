import type { FC } from 'react';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ProblemProps {
    /** Nothing is drawn without one. */
    text?: string | null | false;
}

const Problem: FC<ProblemProps> = ({ text }) => {
    useAnnouncement(text);
    return text ? (
        <Text variant="label" color="coral" role="alert">
            {text}
        </Text>
    ) : null;
};

export default Problem;
