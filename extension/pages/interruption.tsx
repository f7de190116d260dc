import { startInterruption } from './startInterruption';

void startInterruption('blocked');
