import Lock from 'lucide-react-native/icons/lock';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { GlyphShape } from '../../components/Glyph';
import type { ProtectionHealth } from '../../core/protection/layers';
import type { Accent } from '../../theme';

export const overallLooks: Record<ProtectionHealth['overall'], { glyph: GlyphShape; accent: Accent }> = {
    locked: { glyph: Lock, accent: 'blue' },
    warning: { glyph: ShieldAlert, accent: 'coral' },
    on: { glyph: ShieldCheck, accent: 'green' },
    unknown: { glyph: Shield, accent: 'blue' },
    almost: { glyph: Shield, accent: 'blue' },
    off: { glyph: ShieldOff, accent: 'blue' },
};
