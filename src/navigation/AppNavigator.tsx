import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type FC } from 'react';
import type { AppLink } from '../core/appLinks';
import { accountScreens } from '../screens/account/routes';
import BrowserScreen from '../screens/play/BrowserScreen';
import PlayerScreen from '../screens/play/PlayerScreen';
import UnlockScreen from '../screens/play/UnlockScreen';
import { protectionScreens } from '../screens/protection/routes';
import AboutScreen from '../screens/settings/AboutScreen';
import { useAppTheme } from '../theme';
import type { AppRoutes } from './routes';
import StartGate from './StartGate';

interface AppNavigatorProps {
    launchLink: AppLink | null;
}

const Stack = createNativeStackNavigator<AppRoutes>();

const pages = Object.entries({ ...accountScreens, ...protectionScreens, About: AboutScreen }) as [
    keyof AppRoutes,
    ComponentType,
][];

const AppNavigator: FC<AppNavigatorProps> = ({ launchLink }) => {
    const { colors, scheme } = useAppTheme();
    const theme = useMemo(() => {
        const { background, card, text, border, blue, coral } = colors;
        const palette = { background, card, text, border, primary: blue, notification: coral };
        return { ...DefaultTheme, dark: scheme === 'dark', colors: palette };
    }, [colors, scheme]);
    const initialState =
        launchLink?.kind === 'panic'
            ? { routes: [{ name: 'Start' }, { name: 'Player', params: launchLink }] }
            : undefined;

    return (
        <NavigationContainer theme={theme} initialState={initialState} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Start" component={StartGate} />
                {pages.map(([name, component]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                ))}
                <Stack.Group screenOptions={{ animation: 'none', gestureEnabled: false }}>
                    <Stack.Screen name="Player" component={PlayerScreen} />
                    <Stack.Screen name="Browser" component={BrowserScreen} />
                    <Stack.Screen name="Unlock" component={UnlockScreen} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
};

export default AppNavigator;
