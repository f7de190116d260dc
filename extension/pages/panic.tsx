import { startInterruption } from './startInterruption';

void startInterruption('panic');
