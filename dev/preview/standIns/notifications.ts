import type { NotificationService, ScheduledNotification } from '../../../src/types/device';
import { createKnob } from '../knob';
import { permissionAnswer } from './permission';

export const scheduledNotifications = createKnob<ScheduledNotification[]>('scheduledNotifications', []);

const isPermitted = async () => permissionAnswer.get() === 'allow';

export const previewNotifications: NotificationService = {
    isPermitted,
    requestPermission: isPermitted,
    replaceScheduled: async notifications => scheduledNotifications.set(notifications),
};
