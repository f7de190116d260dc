import { common } from '../src/constants/copy/common';
import { interruption } from '../src/constants/copy/interruption';
import type { BrowserName } from './blocking/engine';
import { FILES, pageFile } from './files';

export const ICON_SIZES = [16, 32, 48, 128];
export const iconFile = (size: number): string => `icons/icon-${size}.png`;

const icons = Object.fromEntries(ICON_SIZES.map(size => [size, iconFile(size)]));
const requestRules = { rule_resources: [{ id: 'builtIn', enabled: true, path: FILES.requestRules }] };

// docs/extensions.md gives the reason for each permission.
const everywhere = ['alarms', 'storage', 'unlimitedStorage', 'webNavigation'];

const particular: Record<BrowserName, object> = {
    chrome: {
        minimum_chrome_version: '130',
        background: { service_worker: FILES.background },
        permissions: [...everywhere, 'declarativeNetRequest', 'history', 'privacy', 'webRequest'],
        declarative_net_request: requestRules,
        // An extension's pages open in private windows only if it runs a second time there.
        incognito: 'split',
        // A redirect's target must be web-accessible. The changing address keeps sites from framing or probing it.
        web_accessible_resources: [
            { resources: [pageFile('interruption')], matches: ['<all_urls>'], use_dynamic_url: true },
        ],
    },
    firefox: {
        background: { scripts: [FILES.background] },
        permissions: [...everywhere, 'webRequest', 'webRequestBlocking'],
        browser_specific_settings: {
            gecko: {
                id: 'extension@ebbline.app',
                strict_min_version: '147.0',
                data_collection_permissions: { required: ['authenticationInfo', 'browsingActivity'] },
            },
        },
    },
    safari: {
        background: { scripts: [FILES.background], persistent: false },
        permissions: [...everywhere, 'declarativeNetRequest', 'declarativeNetRequestWithHostAccess', 'nativeMessaging'],
        declarative_net_request: requestRules,
        // Earlier releases order rule priorities wrongly.
        browser_specific_settings: { safari: { strict_min_version: '26.0' } },
    },
};

export const manifestFor = (browser: BrowserName, version: string): object => ({
    manifest_version: 3,
    name: common.appName,
    description: interruption.extensionDescription,
    version,
    icons,
    action: { default_title: common.appName, default_icon: icons, default_popup: pageFile('popup') },
    host_permissions: ['<all_urls>'],
    content_scripts: [{ matches: ['*://*/*'], js: [FILES.guard], run_at: 'document_start' }],
    content_security_policy: {
        extension_pages:
            "script-src 'self'; object-src 'none'; img-src 'self'; media-src 'self'; frame-ancestors 'none'",
    },
    ...particular[browser],
});
