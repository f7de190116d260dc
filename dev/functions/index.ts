import { createFunctions } from '../../functions/createFunctions';
import { localVerifier } from './localVerifier';

export default createFunctions({ apple: localVerifier, google: localVerifier });
