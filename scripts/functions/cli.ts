import { fromRoot } from '../paths';
import { buildRelease } from './release';

void buildRelease(fromRoot('dist/functions')).then(() => console.log('Built dist/functions.'));
