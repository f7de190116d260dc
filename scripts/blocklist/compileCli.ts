import { parseArgs } from 'node:util';
import { runCommand } from '../runCommand';
import { fromCaller, reportCompiled } from './cli';
import { compileBlockList } from './compile';
import { COMPILED_FOLDER } from './folders';

void runCommand(() => {
    const { positionals, values } = parseArgs({ allowPositionals: true, options: { out: { type: 'string' } } });
    const outFolder = values.out ? fromCaller(values.out) : COMPILED_FOLDER;
    reportCompiled(compileBlockList({ extraFiles: positionals.map(fromCaller), outFolder }));
});
