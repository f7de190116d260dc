import fc from 'fast-check';
import { HOUR } from '../../../src/core/days/units';
import { deviceHealth } from '../../../src/core/protection/deviceHealth';
import { protectionHealth } from '../../../src/core/protection/layers';
import { recordOfSighting } from '../../../src/core/protection/ownDevices';
import { aDevice, EARLIER } from '../../support/records';

const laptop = changes => aDevice({ kind: 'desktop_ext', extensionEnabled: true, ...changes });

test.each([
    ['protected', {}, true, 48 * HOUR - 1],
    ['silent', {}, true, 48 * HOUR],
    ['locked', {}, false, 48 * HOUR],
    ['blockingOff', { extensionEnabled: false }, true, 0],
    ['privateWindowsUncovered', { coversPrivateWindows: false }, true, 0],
])('a device is %s', (health, changes, pro, elapsed) => {
    expect(deviceHealth(laptop(changes), pro, EARLIER + elapsed)).toBe(health);
});

test('a phone is called protected only with Pro, its latest rules, and a layer that works', () => {
    const anyFacts = fc.record({
        status: fc.record({
            browserState: fc.constantFrom('off', 'on', 'stopped'),
            browserLastSeenAt: fc.constantFrom(null, EARLIER, EARLIER - 48 * HOUR),
            coversPrivateWindows: fc.constantFrom(null, true, false),
            filterState: fc.constantFrom('off', 'on', 'stopped', 'permissionNeeded'),
            privateDnsInTheWay: fc.boolean(),
        }),
        filterChosen: fc.boolean(),
        handoverFailed: fc.boolean(),
        pro: fc.boolean(),
    });
    const calledProtected = fc
        .sample(anyFacts, { seed: 6, numRuns: 2000 })
        .filter(facts => protectionHealth({ ...facts, devices: [], now: EARLIER }).overall === 'on');
    const isProtected = ({ status, pro, handoverFailed }) => {
        const browserWorks = status.browserState === 'on' && status.browserLastSeenAt === EARLIER;
        const filterWorks = status.filterState === 'on' && !status.privateDnsInTheWay;
        return pro && !handoverFailed && (browserWorks || filterWorks);
    };
    expect(calledProtected.length).toBeGreaterThan(20);
    expect(calledProtected.filter(facts => !isProtected(facts))).toEqual([]);
});

test('a device is noted when it changes and hourly, and keeps the name it was given', () => {
    const known = aDevice({ label: 'Renamed' });
    const seen = changes => ({
        id: 'phone',
        kind: 'phone',
        label: 'Model',
        lastSeenAt: EARLIER,
        extensionEnabled: false,
        coversPrivateWindows: null,
        ...changes,
    });
    expect(recordOfSighting(seen({ lastSeenAt: EARLIER + HOUR - 1 }), known)).toBeNull();
    expect(recordOfSighting(seen({ lastSeenAt: EARLIER + HOUR }), known)).toMatchObject({ label: 'Renamed' });
    expect(recordOfSighting(seen({ extensionEnabled: true }), known)).toMatchObject({
        extensionEnabled: true,
    });
});
