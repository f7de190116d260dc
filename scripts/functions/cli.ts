import { fromRoot } from '../paths';
import { runCommand } from '../runCommand';
import { buildRelease } from './release';

void runCommand(async () => {
    await buildRelease(fromRoot('dist/functions'));
    console.log('Built dist/functions.');
});
