import { interruption } from '../../src/constants/copy/interruption';
import { player } from '../../src/constants/copy/player';
import InterruptionPage from '../components/InterruptionPage';
import type { View } from '../messaging/interruptionChannel';
import { mountPage } from './mountPage';

export const mountInterruption = (view: View): void =>
    mountPage(<InterruptionPage firstView={view} />, { interruption, player });
