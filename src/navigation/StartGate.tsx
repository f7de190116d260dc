import type { FC } from 'react';
import { useAppSelector } from '../hooks/useAppStore';
import AccountPrompts from '../screens/account/AccountPrompts';
import WelcomeScreen from '../screens/account/WelcomeScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import MainTabs from './MainTabs';
import { useIncomingInterruptions } from './useIncomingInterruptions';

const stages = { welcome: WelcomeScreen, onboarding: OnboardingScreen, main: MainTabs };

/** The bottom of the stack. The player opens above it at any stage, so help never waits for set-up. */
const StartGate: FC = () => {
    const Stage = stages[useAppSelector(state => state.settings.stage)];
    useIncomingInterruptions();
    return (
        <>
            <Stage />
            <AccountPrompts />
        </>
    );
};

export default StartGate;
