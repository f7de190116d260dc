import WelcomeScreen from './WelcomeScreen';

export type AccountRoutes = { SignIn: undefined; Paywall: undefined; Devices: undefined };

export const accountScreens = { SignIn: WelcomeScreen, Paywall: WelcomeScreen, Devices: WelcomeScreen };
