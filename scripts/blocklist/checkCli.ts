import { readFileSync } from 'node:fs';
import { createMatcher, NO_USER_RULES } from '../../src/core/matching/matcher';
import { runCommand } from '../runCommand';
import { fromCaller } from './cli';
import { openShippedList } from './shippedList';

void runCommand(() => {
    const files = process.argv.slice(2);
    if (files.length === 0) {
        throw new Error('Name a file that has one host on each line: npm run -s blocklist:check -- FILE');
    }
    const hosts = files
        .flatMap(file => readFileSync(fromCaller(file), 'utf8').split(/[\r\n]+/))
        .map(line => line.replace(/(^|\s)#.*/, '').trim())
        .filter(Boolean);

    const { blocksUrl } = createMatcher(openShippedList(), NO_USER_RULES);
    const isBlocked = (host: string) => blocksUrl(host.includes('://') ? host : `https://${host}`);
    if (hosts.length > 0) {
        console.log(hosts.map(host => `${host}\t${isBlocked(host) ? 'blocked' : 'allowed'}`).join('\n'));
    }
});
