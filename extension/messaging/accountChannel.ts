import type { SiteOffer } from '../account/blockSite';
import type { LinkProblem, LinkRequest } from '../account/connection';
import type { Status } from '../account/status';
import { createChannel } from './channel';

export const accountChannel = createChannel<{
    status(): Status;
    /** Answers after a round, whether or not it worked. */
    sync(): void;
    link(request: LinkRequest): LinkProblem | null;
    unlink(): void;
    siteOffer(url: string): SiteOffer;
    /** Takes one of the domains that were offered, and answers with the site's offer after that. */
    blockSite(choice: { url: string; domain: string }): SiteOffer;
    expectReload(): void;
}>('account');
