import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Drama from 'lucide-react-native/icons/drama';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Box from '../components/Box';
import Glyph, { type GlyphShape } from '../components/Glyph';
import Tappable from '../components/Tappable';
import { useAppDispatch } from '../hooks/useAppStore';
import HomeScreen from '../screens/home/HomeScreen';
import ProgressScreen from '../screens/progress/ProgressScreen';
import ProtectionScreen from '../screens/protection/ProtectionScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import StylesScreen from '../screens/styles/StylesScreen';
import { flashDismissed } from '../store/sessionSlice';
import type { AppThunk } from '../store/types';
import { fonts, useAppTheme } from '../theme';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 60;

const glyphOf =
    (shape: GlyphShape): BottomTabNavigationOptions['tabBarIcon'] =>
    ({ focused }) => (
        <Box backgroundColor={focused ? 'blueWash' : 'transparent'} borderRadius="pill" style={styles.glyph}>
            <Glyph shape={shape} color={focused ? 'blue' : 'muted'} />
        </Box>
    );

// As a Tappable, a tab is not opened by the second half of a double tap on the button that lay over it.
const tabBarButton: BottomTabNavigationOptions['tabBarButton'] = tab => (
    <Tappable
        role={tab.role}
        aria-label={tab['aria-label']}
        aria-selected={tab['aria-selected']}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={tab.accessibilityLargeContentTitle}
        style={tab.style}
        onPress={tab.onPress}>
        {tab.children}
    </Tappable>
);

const tabs = [
    { name: 'Home', component: HomeScreen, tabBarIcon: glyphOf(House) },
    { name: 'Progress', component: ProgressScreen, tabBarIcon: glyphOf(CalendarCheck) },
    { name: 'Styles', component: StylesScreen, tabBarIcon: glyphOf(Drama) },
    { name: 'Protection', component: ProtectionScreen, tabBarIcon: glyphOf(Shield) },
    { name: 'Settings', component: SettingsScreen, tabBarIcon: glyphOf(Settings) },
] as const;

// News of one tab would only be in the way on the next. A problem stays until it is read.
const dismissNews: AppThunk<void> = (dispatch, getState) => {
    if (getState().session.flash?.tone === 'neutral') {
        dispatch(flashDismissed());
    }
};

const MainTabs: FC = () => {
    const dispatch = useAppDispatch();
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tabs.Navigator
            screenListeners={{ tabPress: () => dispatch(dismissNews) }}
            screenOptions={{
                headerShown: false,
                tabBarButton,
                tabBarAllowFontScaling: false,
                tabBarLabelPosition: 'below-icon',
                tabBarLabelStyle: styles.label,
                tabBarInactiveTintColor: colors.muted,
                tabBarStyle: { height: BAR_HEIGHT + bottom },
            }}>
            {tabs.map(({ name, component, tabBarIcon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{ title: t(`tabs.${name}`), tabBarIcon }}
                />
            ))}
        </Tabs.Navigator>
    );
};

const styles = StyleSheet.create({
    glyph: { width: 52, height: 28, alignItems: 'center', justifyContent: 'center' },
    label: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 16, marginTop: 2 },
});

export default MainTabs;
