import { firefoxEngine } from '../../extension/engines/firefoxEngine';
import { startDevBackground } from './startDevBackground';

startDevBackground(firefoxEngine);
