import type { FC } from 'react';

const WelcomeScreen: FC = () => null;

export default WelcomeScreen;
