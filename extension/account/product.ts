import type { BrowserName } from '../blocking/engine';

/** The browser as its user knows it. One build can serve two. */
export type Product = BrowserName | 'edge' | 'mobileSafari';

const PRODUCTS: Record<Product, string> = {
    chrome: 'Chrome',
    edge: 'Edge',
    firefox: 'Firefox',
    safari: 'Safari',
    mobileSafari: 'Safari',
};

const SYSTEMS: Record<string, string> = {
    android: 'Android',
    cros: 'ChromeOS',
    linux: 'Linux',
    mac: 'macOS',
    win: 'Windows',
};

/** `label` is the name that a link starts with. The phone can change it. */
export const identifyProduct = async (build: BrowserName): Promise<{ product: Product; label: string }> => {
    const { os } = await chrome.runtime.getPlatformInfo();
    const desktop = navigator.userAgent.includes(' Edg/') ? 'edge' : build;
    const product = build === 'safari' && os !== 'mac' ? 'mobileSafari' : desktop;
    return { product, label: [PRODUCTS[product], SYSTEMS[os]].filter(Boolean).join(' on ') };
};
