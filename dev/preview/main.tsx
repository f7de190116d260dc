import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { browserMedia } from '../../extension/media/browserMedia';
import type { Services } from '../../src/types/services';
import { DEMO_SITE_URL } from '../demoSite';
import AccountControls from './account/AccountControls';
import { previewAccountServices } from './account/previewAccountServices';
import { getPreviewLegalUrls } from './account/previewLegalUrls';
import { Group } from './controls/parts';
import PhoneControls from './controls/PhoneControls';
import { previewProtection } from './protection/previewProtection';
import ProtectionControls from './protection/ProtectionControls';
import Blur from './standIns/Blur';
import DatePicker from './standIns/DatePicker';
import { previewDevice } from './standIns/device';
import { previewFiles } from './standIns/files';
import { previewLinks } from './standIns/links';
import { previewNotifications } from './standIns/notifications';
import SiteView from './standIns/SiteView';
import { previewStorage } from './standIns/storage';

const services: Services = {
    storage: previewStorage,
    device: previewDevice,
    notifications: previewNotifications,
    links: previewLinks,
    files: previewFiles,
    protection: previewProtection,
    views: { Blur, DatePicker, SiteView },
    media: browserMedia,
    supportAddress: 'support@ebbline.example',
    legalUrls: getPreviewLegalUrls(),
    ...previewAccountServices(),
};

// The app runs in a frame so that it measures a phone's screen. Its controls are drawn on the page around it.
const panel = window.parent.document.getElementById('controls')!;
panel.replaceChildren();
const controls = createPortal(
    <>
        <Group title="Extension">
            <p>
                With the dev extension loaded,{' '}
                <a href={DEMO_SITE_URL} target="_blank" rel="noreferrer">
                    this harmless demo site
                </a>{' '}
                is blocked.
            </p>
        </Group>
        <PhoneControls />
        <AccountControls />
        <ProtectionControls />
    </>,
    panel,
);

createRoot(document.getElementById('app')!).render(<App services={services}>{controls}</App>);
