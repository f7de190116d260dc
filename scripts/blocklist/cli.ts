import path from 'node:path';
import type { CompiledList } from './compile';
import type { Skipped } from './sources';

const EXPLANATIONS: Record<Skipped['problem'], string> = {
    empty: 'it names no host',
    'too-long': 'it is longer than 253 characters',
    'no-dot': 'it has no dot',
    'bad-character': 'it has a character other than letters, digits and hyphens',
    'empty-label': 'it has two dots in a row',
    'long-label': 'a part is longer than 63 characters',
    'edge-hyphen': 'a part starts or ends with a hyphen',
    'bad-punycode': 'it is not a valid international name',
    'ip-address': 'it is an IP address',
    'public-suffix': 'it is a public suffix',
    'unsupported-rule': 'it is not a rule for a whole site',
    'not-a-block': 'the line sends it to a real address',
    'has-path': 'it names only a part of a site',
    'allow-rule': 'it is an exception',
    'shared-host': 'unrelated sites share this host',
    'never-block': 'it is on the never-block list',
};

export const reportSkipped = (skipped: Skipped[]): void =>
    skipped.forEach(({ file, line, text, problem }) =>
        console.error(`${file}:${line}: skipped ${JSON.stringify(text.slice(0, 100))}: ${EXPLANATIONS[problem]}`),
    );

export const reportCompiled = ({ rules, skipped }: CompiledList): void => {
    reportSkipped(skipped);
    console.log(`Compiled the block list of ${rules.date}: ${rules.size.toLocaleString('en')} domains.`);
};

/** npm runs scripts in the project's root, but people give paths from where they stand. */
export const fromCaller = (file: string): string => path.resolve(process.env.INIT_CWD ?? '', file);
