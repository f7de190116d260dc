import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeStatus = {
    /** 'off' (never set up, or switched off), 'on', or 'stopped' (permitted but not running). */
    browserState: string;
    /** The last sign of life from the Safari extension or the accessibility service. */
    browserLastSeenAt: number | null;
    /** Null where the layer cannot tell. */
    coversPrivateWindows: boolean | null;
    /** Names of installed browsers whose address bar cannot be read. */
    unreadableBrowsers: string[];
    /** 'off', 'on', 'stopped' (wanted and permitted but not running), or 'permissionNeeded'. */
    filterState: string;
    privateDnsInTheWay: boolean;
    /** How many of the snapshot's block and allow rules the filter has room for; null for all of them. */
    filterBlockCapacity: number | null;
    filterAllowCapacity: number | null;
    pausedAppCount: number;
};

export type NativeInterruption = {
    id: string;
    /**
     * 'site': play, then maybe open. 'app': play for a paused app. 'pass': Safari has played, so only open.
     * 'unlock': Android saw a listed site while Pro is off, so show Unlock and record nothing.
     */
    kind: string;
    url: string | null;
};

export type NativeApp = { id: string; label: string; iconUri: string | null; paused: boolean };

export interface Spec extends TurboModule {
    getStatus(): Promise<NativeStatus>;
    /** Asks for the permission if needed. Resolves false when it is refused. */
    setFilterEnabled(enabled: boolean): Promise<boolean>;
    /** `page` is 'browserLayer' or 'privateDns'. */
    openSystemSettings(page: string): Promise<void>;
    /** Opens the test address in a browser that `layer` ('browser' or 'filter') covers. */
    openTestAddress(layer: string): Promise<void>;

    /** Android has no system picker, so the app lists the launcher's apps. */
    listApps(): Promise<NativeApp[]>;
    setPausedApps(ids: string[]): Promise<void>;
    /** iOS: the Screen Time picker. Resolves when it closes. */
    presentAppPicker(): Promise<void>;

    /** What `ebbline://interrupt` was opened for. The URL never comes from the link. */
    takeInterruption(): Promise<NativeInterruption | null>;
    /**
     * "Open anyway": lets the in-app browser load `domains` (the page's host and its registrable domain), or, with
     * none, gives a paused app five minutes and returns to it. After 'unlock' it returns to the browser.
     */
    beginPass(interruptionId: string, domains: string[]): Promise<void>;
    /** Ends a site's pass. Android also wipes the web view's cookies, storage and cache. */
    endPass(): Promise<void>;

    /** The status, the queue or the waiting interruption changed. */
    readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('EbblineProtection');
