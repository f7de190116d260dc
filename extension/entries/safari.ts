import { firebaseSettings } from '../../src/services/firebaseSettings';
import { firebaseAuth } from '../account/auth';
import { startBackground } from '../background/startBackground';
import { safariEngine } from '../engines/safariEngine';

startBackground(safariEngine, { firebase: firebaseSettings, auth: firebaseAuth });
