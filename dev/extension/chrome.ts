import { chromiumEngine } from '../../extension/engines/chromiumEngine';
import { startDevBackground } from './startDevBackground';

startDevBackground(chromiumEngine);
