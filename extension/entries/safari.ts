import { firebaseSettings } from '../../src/services/firebaseSettings';
import { startBackground } from '../background/startBackground';
import { safariEngine } from '../engines/safariEngine';

startBackground(safariEngine, { firebase: firebaseSettings });
