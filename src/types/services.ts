import type { KeyValueStore } from '../core/storage/keyValueStore';
import type { AccountServices } from './account';
import type { DeviceService, FileService, LinkService, NotificationService } from './device';
import type { Media } from './media';
import type { ProtectionService } from './protection';
import type { PlatformViews } from './views';

/** All that an entry point hands to the app. */
export interface Services extends AccountServices {
    storage: KeyValueStore;
    device: DeviceService;
    notifications: NotificationService;
    links: LinkService;
    files: FileService;
    protection: ProtectionService;
    views: PlatformViews;
    media: Media;
    supportAddress: string | null;
    /** A URL is null if the build does not configure it. */
    legalUrls: { termsUrl: string | null; privacyPolicyUrl: string | null };
}
