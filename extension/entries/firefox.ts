import { firebaseSettings } from '../../src/services/firebaseSettings';
import { firebaseAuth } from '../account/auth';
import { startBackground } from '../background/startBackground';
import { firefoxEngine } from '../engines/firefoxEngine';

startBackground(firefoxEngine, { firebase: firebaseSettings, auth: firebaseAuth });
