export interface DeviceService {
    identify(): Promise<{ id: string; label: string }>;
    readonly appVersion: string;
    newId(): string;
}

export interface ScheduledNotification {
    id: string;
    at: number;
    title: string;
    body: string;
}

export interface NotificationService {
    isPermitted(): Promise<boolean>;
    requestPermission(): Promise<boolean>;
    /** Cancels whatever was scheduled before. `topic` names the channel in Android's settings. */
    replaceScheduled(notifications: ScheduledNotification[], topic: string): Promise<void>;
}

export interface LinkService {
    /** The link that started the app, if one did. */
    initial(): Promise<string | null>;
    subscribe(listener: (url: string) => void): () => void;
    open(url: string): Promise<void>;
    openAppSettings(): Promise<void>;
}

export type PickedFile = { outcome: 'read'; text: string } | { outcome: 'cancelled' | 'tooLarge' };

export interface FileService {
    /** Writes a JSON file and lets the user choose where it goes. Resolves false if they back out. */
    saveJson(name: string, text: string): Promise<boolean>;
    /** A file over `maxBytes` is refused without being read. */
    pickText(maxBytes: number): Promise<PickedFile>;
}
