import type { Hue } from '../theme/tokens';

export type ButtonVariant = 'primary' | 'positive' | 'danger' | 'outline' | 'quiet';

export const BUTTON_COLORS: Record<ButtonVariant, { background: Hue; text: Hue; border: Hue }> = {
    primary: { background: 'blue', text: 'onAccent', border: 'blue' },
    positive: { background: 'green', text: 'onAccent', border: 'green' },
    danger: { background: 'coral', text: 'onAccent', border: 'coral' },
    outline: { background: 'transparent', text: 'text', border: 'outline' },
    quiet: { background: 'transparent', text: 'blue', border: 'transparent' },
};
