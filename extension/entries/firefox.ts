import { firebaseSettings } from '../../src/services/firebaseSettings';
import { startBackground } from '../background/startBackground';
import { firefoxEngine } from '../engines/firefoxEngine';

startBackground(firefoxEngine, { firebase: firebaseSettings });
