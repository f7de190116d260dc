import { TEST_HOST } from '../../src/core/matching/causes';
import { queueEntrySchema } from '../../src/core/native/queue';
import { SNAPSHOT_VERSION, snapshotSchema } from '../../src/core/native/snapshot';
import messages from '../fixtures/formats/safari-messages-v1.json';
import snapshot from '../fixtures/formats/snapshot-v1.json';
import { casesOf, declaredNames, fieldsOf, syntaxFaults, usedNames } from '../support/swiftSyntax';
import { iosFiles, readIos, targets } from '../support/xcodeProject';

const core = name => readIos(`Core/Sources/${name}.swift`);
const keysOf = objects => new Set(objects.flatMap(Object.keys));
const swiftOf = target => target.sources.filter(file => file.endsWith('.swift')).map(readIos);

describe('Swift syntax', () => {
    test.each(iosFiles(/\.swift$/))('%s parses', file => {
        expect(syntaxFaults(readIos(file))).toEqual([]);
    });

    test.each([
        ['a stray token', 'let days: Int', 'let days: = = Int', 'unexpected text'],
        ['a left-out bracket', '.prefix(limit))', '.prefix(limit)', 'missing token'],
    ])('the check catches %s', (_, sound, broken, fault) => {
        expect(syntaxFaults(core('Streak').replace(sound, broken))).toContainEqual(expect.stringContaining(fault));
    });
});

describe('Swift sources', () => {
    const ours = new Set(targets.flatMap(swiftOf).flatMap(declaredNames));

    test.each(targets)('$name compiles each file whose types it uses', target => {
        const declared = swiftOf(target).flatMap(declaredNames);
        const used = new Set(swiftOf(target).flatMap(usedNames));

        expect(declared).toEqual([...new Set(declared)]);
        expect([...used].filter(name => ours.has(name)).sort()).toEqual(declared.sort());
        expect(target.sources.includes('Shared/AppGroup.swift')).toBe(used.has('inAppGroup'));
    });

    test('the core imports nothing but Foundation', () => {
        const imports = iosFiles(/^Core\/Sources\/./).flatMap(file => readIos(file).match(/^import .*/gm));

        expect(new Set(imports)).toEqual(new Set(['import Foundation']));
    });
});

describe('formats', () => {
    const requests = messages.map(({ request }) => request);
    const responses = messages.map(({ response }) => response);
    const items = requests.flatMap(request => request.items ?? []);

    test('Swift reads the snapshot by its own names and version', () => {
        expect(fieldsOf(core('Snapshot'), 'Snapshot')).toContain('proEndsAt');
        expect(Object.keys(snapshot)).toEqual(expect.arrayContaining(fieldsOf(core('Snapshot'), 'Snapshot')));
        expect(fieldsOf(core('Streak'), 'Streak')).toEqual(Object.keys(snapshot.streak));
        expect(core('Snapshot')).toContain(`currentVersion = ${SNAPSHOT_VERSION}\n`);
    });

    test("the filter blocks the matcher's test address", () => {
        expect(core('WebFilter')).toContain(`testHost = "${TEST_HOST}"`);
    });

    test("Swift names the fields and kinds of Safari's messages", () => {
        expect(new Set(fieldsOf(core('SafariMessages'), 'SafariRequest'))).toEqual(keysOf(requests));
        expect(new Set(fieldsOf(core('SafariMessages'), 'SafariResponse'))).toEqual(keysOf(responses));
        expect(new Set(fieldsOf(core('EventQueue'), 'QueueItem'))).toEqual(keysOf(items));
        expect(new Set(casesOf(core('SafariMessages'), 'Kind'))).toEqual(new Set(requests.map(({ type }) => type)));
    });

    test("what Safari's sample messages carry opens in the app", () => {
        expect(items.map(({ json }) => queueEntrySchema.parse(JSON.parse(json)).kind)).toEqual(['event', 'check']);
        expect(snapshotSchema.parse(JSON.parse(responses[0].snapshot)).block).toEqual(['adult.example']);
    });
});
