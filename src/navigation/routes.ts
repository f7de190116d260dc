import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from '../screens/account/routes';
import type { ProtectionRoutes } from '../screens/protection/routes';
import type { PlayRequest, SiteVisit } from '../types/play';

export type TabRoutes = {
    Home: undefined;
    Progress: undefined;
    Styles: undefined;
    Protection: undefined;
    Settings: undefined;
};

export type AppRoutes = AccountRoutes &
    ProtectionRoutes & {
        Start: NavigatorScreenParams<TabRoutes> | undefined;
        Player: PlayRequest;
        Browser: SiteVisit;
        Unlock: { interruptionId: string };
        About: undefined;
    };

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

declare global {
    namespace ReactNavigation {
        interface RootParamList extends AppRoutes {}
    }
}
