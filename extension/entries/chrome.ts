import { firebaseSettings } from '../../src/services/firebaseSettings';
import { startBackground } from '../background/startBackground';
import { chromiumEngine } from '../engines/chromiumEngine';

startBackground(chromiumEngine, { firebase: firebaseSettings });
