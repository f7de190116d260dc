import { firebaseSettings } from '../../src/services/firebaseSettings';
import { firebaseAuth } from '../account/auth';
import { startBackground } from '../background/startBackground';
import { chromiumEngine } from '../engines/chromiumEngine';

startBackground(chromiumEngine, { firebase: firebaseSettings, auth: firebaseAuth });
