import type { FC } from 'react';
import type { Hue } from '../theme';
import Card from './Card';
import Text from './Text';

interface StatTileProps {
    label: string;
    value: string;
    detail?: string;
    color?: Hue;
}

const StatTile: FC<StatTileProps> = ({ label, value, detail, color = 'text' }) => (
    <Card
        accessible
        role="group"
        aria-label={[`${label}: ${value}`, detail].filter(Boolean).join('. ')}
        flexGrow={1}
        paddingVertical="s"
        paddingRight="xs">
        <Text variant="label">{label}</Text>
        <Text variant="title" color={color} maxFontSizeMultiplier={1.6}>
            {value}
        </Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
    </Card>
);

export default StatTile;
