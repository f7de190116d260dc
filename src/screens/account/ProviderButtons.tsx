import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';
import Button from '../../components/Button';
import type { GlyphShape } from '../../components/Glyph';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { signInWith } from '../../store/account/signIn';
import { useAppTheme } from '../../theme';

const ProviderButtons: FC = () => {
    const { t } = useTranslation('account');
    const { scheme, borderRadii } = useAppTheme();
    const dispatch = useAppDispatch();
    const { auth, AppleButton } = useServices();
    return (
        <>
            {auth?.providers.includes('apple') && (
                <AppleButton
                    // The system's button takes its colours only when it is made.
                    key={scheme}
                    label={t('signIn.apple')}
                    scheme={scheme}
                    radius={borderRadii.m}
                    onPress={() => dispatch(signInWith('apple'))}
                />
            )}
            {auth?.providers.includes('google') && (
                <Button
                    variant="outline"
                    glyph={GoogleMark as GlyphShape}
                    label={t('signIn.google')}
                    onPress={() => dispatch(signInWith('google'))}
                />
            )}
        </>
    );
};

const GoogleMark: FC<{ size?: number | string }> = ({ size }) => (
    <Svg width={size} height={size} viewBox="0 0 20 20">
        <G fill="none" strokeWidth={3.9}>
            <Path stroke="#EA4335" d="M15.35 4.05A8 8 0 0 0 2.7 6.75" />
            <Path stroke="#FBBC05" d="M2.7 6.75a8 8 0 0 0 0 6.5" />
            <Path stroke="#34A853" d="M2.7 13.25a8 8 0 0 0 12.3 3" />
            <Path stroke="#4285F4" d="M15 16.25A8 8 0 0 0 18 10.1h-8" />
        </G>
    </Svg>
);

export default ProviderButtons;
