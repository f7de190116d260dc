import type { FC, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { appCopy } from './src/constants/copy';
import { ServicesContext } from './src/context/ServicesContext';
import { useLaunch } from './src/hooks/useLaunch';
import AppFrame from './src/navigation/AppFrame';
import AppNavigator from './src/navigation/AppNavigator';
import LaunchScreen from './src/screens/LaunchScreen';
import type { Services } from './src/types/services';
import { createI18n } from './src/utils/i18n';

interface AppProps {
    services: Services;
    /** Drawn with the screens, inside the store and the theme. */
    children?: ReactNode;
}

const i18n = createI18n(appCopy);

const App: FC<AppProps> = ({ services, children }) => {
    const [launch, retry] = useLaunch(services, i18n);
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <I18nextProvider i18n={i18n}>
                    <ServicesContext value={services}>
                        {launch.state === 'ready' ? (
                            <Provider store={launch.store}>
                                <AppFrame>
                                    <AppNavigator launchLink={launch.link} />
                                    {children}
                                </AppFrame>
                            </Provider>
                        ) : (
                            <LaunchScreen failed={launch.state === 'failed'} onRetry={retry} />
                        )}
                    </ServicesContext>
                </I18nextProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default App;
