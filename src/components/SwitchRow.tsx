import type { FC } from 'react';
import Box from './Box';
import RowCard, { type RowCardProps } from './RowCard';
import Tappable from './Tappable';

interface SwitchRowProps extends Omit<RowCardProps, 'trailing' | 'onPress'> {
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
}

/** The whole row is the switch, so it is easy to hit and a screen reader meets it once. */
const SwitchRow: FC<SwitchRowProps> = ({ value, onChange, disabled, ...row }) => (
    <Tappable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
        <RowCard {...row} trailing={<Track on={value} />} />
    </Tappable>
);

const Track: FC<{ on: boolean }> = ({ on }) => (
    <Box
        width={48}
        padding="xs"
        borderRadius="pill"
        borderWidth={1}
        borderColor={on ? 'green' : 'outline'}
        backgroundColor={on ? 'green' : 'raised'}
        alignItems={on ? 'flex-end' : 'flex-start'}>
        <Box width={18} height={18} borderRadius="pill" backgroundColor={on ? 'onAccent' : 'muted'} />
    </Box>
);

export default SwitchRow;
