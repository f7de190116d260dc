import notifee, {
    AlarmType,
    AndroidVisibility,
    AuthorizationStatus,
    TriggerType,
    type NotificationSettings,
} from '@notifee/react-native';
import type { NotificationService } from '../../types/device';

const permits = ({ authorizationStatus }: NotificationSettings) =>
    authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const notifications: NotificationService = {
    isPermitted: async () => permits(await notifee.getNotificationSettings()),
    requestPermission: async () => permits(await notifee.requestPermission()),
    replaceScheduled: async (scheduled, topic) => {
        if (scheduled.length === 0) {
            // After a sign-out, one that is already showing must go too.
            return notifee.cancelAllNotifications();
        }
        await notifee.cancelTriggerNotifications();
        const channelId = await notifee.createChannel({ id: 'milestones', name: topic });
        for (const { id, at, title, body } of scheduled) {
            const android = {
                channelId,
                smallIcon: 'mark',
                visibility: AndroidVisibility.PRIVATE,
                pressAction: { id: 'default' },
            };
            // An inexact alarm needs no special permission and still fires while the phone dozes.
            await notifee.createTriggerNotification(
                { id, title, body, android },
                {
                    type: TriggerType.TIMESTAMP,
                    timestamp: at,
                    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
                },
            );
        }
    },
};
