import { useEffect, type FC } from 'react';
import { AccessibilityInfo } from 'react-native';
import Text from './Text';

interface ProblemProps {
    /** Nothing is drawn without one. */
    text?: string | null | false;
}

const Problem: FC<ProblemProps> = ({ text }) => {
    useEffect(() => {
        if (text) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);
    return text ? (
        <Text variant="label" color="coral" role="alert">
            {text}
        </Text>
    ) : null;
};

export default Problem;
