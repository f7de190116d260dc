import { safariEngine } from '../../extension/engines/safariEngine';
import { startDevBackground } from './startDevBackground';

startDevBackground(safariEngine);
