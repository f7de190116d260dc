import type { AccountServices } from '../types/account';
import type { Services } from '../types/services';
import Blur from './device/Blur';
import DatePicker from './device/DatePicker';
import { deviceInfo } from './device/deviceInfo';
import { files } from './device/files';
import { links } from './device/links';
import { notifications } from './device/notifications';
import SiteView from './device/SiteView';
import { storage } from './device/storage';
import { legalUrls, supportEmail } from './firebaseSettings';
import { phoneMedia } from './media/phoneMedia';
import { nativeProtection } from './protection/nativeProtection';

/** The real adapter for everything that the phone itself provides. */
export const phoneServices: Omit<Services, keyof AccountServices> = {
    storage,
    device: deviceInfo,
    notifications,
    links,
    files,
    protection: nativeProtection,
    views: { Blur, DatePicker, SiteView },
    media: phoneMedia,
    supportAddress: supportEmail,
    legalUrls,
};
