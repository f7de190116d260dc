import { parseArgs } from 'node:util';
import usualSources from '../../blocklist/public-sources.json';
import { runCommand } from '../runCommand';
import { fromCaller, reportCompiled, reportSkipped } from './cli';
import { compileBlockList } from './compile';
import { COMPILED_FOLDER, PUBLIC_FOLDER } from './folders';
import { isUrl, type PublicSource, updatePublicList } from './update';

void runCommand(async () => {
    const { positionals, values } = parseArgs({ allowPositionals: true, options: { credit: { type: 'string' } } });
    const named = positionals.map(given => ({ address: isUrl(given) ? given : fromCaller(given), ...values }));
    const sources: PublicSource[] = named.length > 0 ? named : usualSources;
    const today = new Date().toISOString().slice(0, 10);

    for (const source of sources) {
        try {
            const { size, skipped } = await updatePublicList(source, PUBLIC_FOLDER, today);
            reportSkipped(skipped);
            console.log(`${source.address}: kept ${size.toLocaleString('en')} names.`);
        } catch (error) {
            console.error(`${source.address}: ${(error as Error).message}. Any earlier copy stays in use.`);
            process.exitCode = 1;
        }
    }
    reportCompiled(compileBlockList({ outFolder: COMPILED_FOLDER }));
});
