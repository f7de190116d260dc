import { ThemeProvider } from '@shopify/restyle';
import { useCallback, useEffect, type FC, type ReactNode } from 'react';
import { Appearance, StatusBar } from 'react-native';
import Toast from '../components/Toast';
import { DoubleTapContext, watchForDoubleTaps } from '../context/DoubleTapContext';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useOnBackground, useOnForeground } from '../hooks/useOnForeground';
import { useSystemScheme } from '../hooks/useSystemScheme';
import { cameToForeground, flashDismissed, wentToBackground } from '../store/sessionSlice';
import { themes } from '../theme';

interface AppFrameProps {
    children: ReactNode;
}

const isDoubleTap = watchForDoubleTaps();

/** What surrounds every screen: the chosen theme, the status bar and passing messages. */
const AppFrame: FC<AppFrameProps> = ({ children }) => {
    const dispatch = useAppDispatch();
    const appearance = useAppSelector(state => state.settings.appearance);
    const flash = useAppSelector(state => state.session.flash);
    const systemScheme = useSystemScheme();
    const scheme = appearance === 'system' ? systemScheme : appearance;
    const dismiss = useCallback(() => dispatch(flashDismissed()), [dispatch]);

    // Native dialogs and sheets follow the system's color scheme unless it is overridden.
    useEffect(() => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance), [appearance]);
    useOnForeground(() => dispatch(cameToForeground()));
    useOnBackground(() => dispatch(wentToBackground()));

    return (
        <ThemeProvider theme={themes[scheme]}>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <DoubleTapContext value={isDoubleTap}>
                {children}
                {flash && <Toast {...flash} onDismiss={dismiss} />}
            </DoubleTapContext>
        </ThemeProvider>
    );
};

export default AppFrame;
