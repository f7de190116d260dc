import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { iosPath, readIos } from '../support/xcodeProject';

const output = mkdtempSync(path.join(tmpdir(), 'ebbline-codegen-'));
const schemaFile = path.join(output, 'schema.json');
const run = (script, ...args) => execFileSync(process.execPath, [iosPath(`../node_modules/${script}`), ...args]);
const bridgeFile = name => readIos(`Ebbline/Modules/${name}`);

const section = (code, opening) => code.split(opening)[1].split('@end')[0];
const signaturesIn = code => code.match(/(?<=^[-+] )[^;{]+/gm).map(text => text.trim().replace(/\s+/g, ' '));
const selectorOf = signature => (signature.match(/\w+:/g) ?? signature.match(/\w+$/)).join('');

beforeAll(() => {
    const specs = iosPath(`../${codegenConfig.jsSrcsDir}`);
    run('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', schemaFile, specs);
    run('react-native/scripts/generate-specs-cli.js', '-p', 'ios', '-s', schemaFile, '-o', output, '-n', 'Specs');
});

afterAll(() => rmSync(output, { recursive: true }));

describe.each(['Handover', 'Protection'])('the %s bridge', name => {
    const bridge = bridgeFile(`Ebbline${name}Module.mm`);

    test('is the class that codegen is told to load', () => {
        expect(bridge).toContain(`#import <${codegenConfig.name}/${codegenConfig.name}.h>`);
        expect(bridge).toContain(`@implementation ${codegenConfig.ios.modulesProvider[`Ebbline${name}`]}\n`);
        expect(bridge).toContain(`make_shared<facebook::react::Native${name}SpecJSI>`);
    });

    test('implements every method of the generated spec, with its types', () => {
        const header = readFileSync(path.join(output, 'Specs/Specs.h'), 'utf8');
        const required = signaturesIn(section(header, `@protocol Native${name}Spec `));

        expect(signaturesIn(bridge).filter(signature => signature.endsWith('reject'))).toEqual(required);
    });

    test('calls the selectors that Swift exports', () => {
        const host = `Ebbline${name}Host`;
        const declared = signaturesIn(section(bridgeFile('EbblineHosts.h'), `@interface ${host} `)).map(selectorOf);
        const called = bridge.match(new RegExp(`(?<=\\[${host} )[^\\]]+`, 'g')).map(selectorOf);

        expect(bridgeFile(`${name}Host.swift`).match(/(?<=@objc\()[\w:]+/g)).toEqual([host, ...declared]);
        expect(called).toEqual(declared);
    });
});

test.each([
    ['NativeStatus', 'NativeProtection', 'Protection/StatusReport.swift'],
    ['NativeInterruption', 'NativeProtection', 'Modules/ProtectionHost.swift'],
    ['NativeQueueItem', 'NativeHandover', 'Modules/HandoverHost.swift'],
])('Swift answers with the fields of %s', (type, spec, file) => {
    const { properties } = JSON.parse(readFileSync(schemaFile, 'utf8')).modules[spec].aliasMap[type];

    expect(readIos(`Ebbline/${file}`).match(/(?<=")\w+(?=": )/g)).toEqual(properties.map(({ name }) => name));
});
