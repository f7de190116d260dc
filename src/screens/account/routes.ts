import DevicesScreen from '../devices/DevicesScreen';
import PaywallScreen from '../paywall/PaywallScreen';
import SignInScreen from './SignInScreen';

export type AccountRoutes = { SignIn: { by: 'email' } | undefined; Paywall: undefined; Devices: undefined };

export const accountScreens = { SignIn: SignInScreen, Paywall: PaywallScreen, Devices: DevicesScreen };
