import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { BROWSERS } from '../../extension/blocking/engine';
import { fromCaller, reportSkipped } from '../blocklist/cli';
import { runCommand } from '../runCommand';
import { buildExtension } from './build';

const USAGE = `Usage: release|dev [LIST_FILE...] [--out FOLDER] [--browser ${BROWSERS.join('|')}]`;

const reportSafari = (leftOut: string[], outFolder: string) => {
    const file = path.join(outFolder, 'safari-left-out.txt');
    writeFileSync(file, leftOut.map(domain => `${domain}\n`).join(''));
    console.log(
        leftOut.length === 0
            ? "The whole list fits Safari's rule limit."
            : `Safari's rule limit leaves out the last ${leftOut.length.toLocaleString('en')} listed sites, named in ${file}.`,
    );
};

void runCommand(async () => {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: { out: { type: 'string' }, browser: { type: 'string' } },
    });
    const [flavour, ...listFiles] = positionals;
    const browsers = BROWSERS.filter(browser => browser === (values.browser ?? browser));
    if ((flavour !== 'release' && flavour !== 'dev') || browsers.length === 0) {
        throw new Error(USAGE);
    }

    const { outFolder, skipped, leftOutOfSafari } = await buildExtension({
        flavour,
        browsers,
        extraFiles: listFiles.map(fromCaller),
        outFolder: values.out && fromCaller(values.out),
    });
    reportSkipped(skipped);
    browsers.forEach(browser => console.log(`Built ${path.join(outFolder, browser)}`));
    if (browsers.includes('safari')) {
        reportSafari(leftOutOfSafari, outFolder);
    }
});
