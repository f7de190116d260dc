import { MINUTE } from '../../../src/core/days/units';
import { TEST_HOST } from '../../../src/core/matching/causes';
import { snapshotSchema } from '../../../src/core/native/snapshot';
import type { ProtectionService, WaitingInterruption } from '../../../src/types/protection';
import { lastOpened } from '../standIns/links';
import { permissionAnswer } from '../standIns/permission';
import { diskSpace } from '../standIns/storage';
import * as phone from './pretendPhone';
import { visit, visitPastBrowserLayer } from './pretendUse';

const APPS = ['Chat', 'Clips', 'Forum', 'Gallery', 'Live', 'Messages', 'Stories', 'Video'];

const isPermitted = () => permissionAnswer.get() === 'allow';

let lastTaken: WaitingInterruption | null = null;

/** In the system's settings and pickers, the pretend user does as asked unless the permission answer is "deny". */
export const previewProtection: ProtectionService = {
    get platform() {
        return phone.platform.get();
    },
    getStatus: async () => phone.currentStatus(),
    setFilterEnabled: async enabled => {
        const refused = enabled && !isPermitted();
        const wanted = enabled ? 'on' : 'off';
        phone.filterLayer.set(refused ? 'permissionNeeded' : wanted);
        return !refused;
    },
    openSystemSettings: async page => {
        lastOpened.set(`the system settings for ${page}`);
        if (isPermitted()) {
            return page === 'privateDns' ? phone.privateDns.set('automatic') : phone.switchBrowserLayer('on');
        }
    },
    openTestAddress: async layer => (layer === 'browser' ? visit : visitPastBrowserLayer)(`https://${TEST_HOST}/`),

    listApps: async () =>
        APPS.map(id => ({ id, label: id, iconUri: null, paused: phone.pausedApps.get().includes(id) })),
    setPausedApps: async ids => phone.pausedApps.set(ids),
    presentAppPicker: async () => {
        if (isPermitted()) {
            phone.pausedApps.set(APPS.slice(0, 2));
        }
        return isPermitted();
    },

    takeInterruption: async () => {
        const waiting = phone.takeWaiting();
        lastTaken = waiting ?? lastTaken;
        return waiting;
    },
    beginPass: async (id, domains) => {
        phone.sitePass.set(domains);
        if (lastTaken?.id === id && lastTaken.kind === 'app') {
            phone.appPassEndsAt.set(Date.now() + 5 * MINUTE);
        }
    },
    endPass: async () => phone.sitePass.set([]),

    writeSnapshot: async snapshot => {
        if (diskSpace.get() === 'full') {
            throw new Error('Disk full');
        }
        phone.snapshot.set(snapshotSchema.parse(snapshot));
    },
    readQueue: async () => phone.queue.get(),
    acknowledge: async ids => phone.queue.set(phone.queue.get().filter(item => !ids.includes(item.id))),
    clear: async () => {
        phone.snapshot.set(null);
        phone.queue.set([]);
        phone.pausedApps.set([]);
        phone.filterLayer.set('off');
    },

    subscribe: phone.subscribe,
};
