import type { FC } from 'react';
import Text from '../../components/Text';
import type { BrowserHealth, FilterHealth } from '../../core/protection/layers';
import type { Hue } from '../../theme';

interface HealthLineProps {
    health: BrowserHealth | FilterHealth;
    text: string;
}

const HealthLine: FC<HealthLineProps> = ({ health, text }) => (
    <Text variant="label" color={hues[health]} marginTop="xs" aria-live="polite">
        {text}
    </Text>
);

const hues: Record<HealthLineProps['health'], Hue> = {
    on: 'green',
    needsPro: 'blue',
    unseen: 'blue',
    off: 'muted',
    unknown: 'muted',
    permissionNeeded: 'coral',
    stopped: 'coral',
    silent: 'coral',
    privateDns: 'coral',
};

export default HealthLine;
