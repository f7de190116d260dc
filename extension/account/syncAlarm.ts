import { HOUR, MINUTE, SECOND } from '../../src/core/days/units';

// Timers end with the background, so an alarm paces the rounds. It repeats, so a round cut short is not the last.

export const SYNC_ALARM = 'sync';

const PERIODS = { inUse: 45 * SECOND, unsent: 5 * MINUTE, idle: 6 * HOUR };
const IN_USE_FOR = 10 * MINUTE;

export const planRounds = async (hasChangesToSend: boolean): Promise<void> => {
    const { usedAt = 0 } = await chrome.storage.session.get<{ usedAt?: number }>('usedAt');
    const whenIdle = hasChangesToSend ? PERIODS.unsent : PERIODS.idle;
    const minutes = (Math.abs(Date.now() - usedAt) < IN_USE_FOR ? PERIODS.inUse : whenIdle) / MINUTE;
    await chrome.alarms.create(SYNC_ALARM, { delayInMinutes: minutes, periodInMinutes: minutes });
};

export const endRounds = (): Promise<boolean> => chrome.alarms.clear(SYNC_ALARM);

export const noteUse = async (): Promise<{ wasIdle: boolean }> => {
    await chrome.storage.session.set({ usedAt: Date.now() });
    const alarm = await chrome.alarms.get(SYNC_ALARM);
    return { wasIdle: (alarm?.periodInMinutes ?? Infinity) * MINUTE >= PERIODS.unsent };
};
