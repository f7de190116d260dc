import { parseArgs } from 'node:util';
import { fromCaller, reportSkipped, runCommand } from './cli';
import { compileBlockList } from './compile';
import { COMPILED_FOLDER } from './folders';

void runCommand(() => {
    const { positionals, values } = parseArgs({ allowPositionals: true, options: { out: { type: 'string' } } });
    const { rules, skipped } = compileBlockList({
        extraFiles: positionals.map(fromCaller),
        outFolder: values.out ? fromCaller(values.out) : COMPILED_FOLDER,
    });
    reportSkipped(skipped);
    console.log(`Compiled the block list of ${rules.date}: ${rules.size.toLocaleString('en')} domains.`);
});
