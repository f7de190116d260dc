import { createChannel } from './channel';

/** What the content script may say. It runs beside sites, so it learns nothing and can grant nothing. */
export const guardChannel = createChannel<{
    mayShow(url: string): boolean;
    forwarding(url: string): void;
}>('guard');
