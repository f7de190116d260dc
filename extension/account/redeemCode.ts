import type { ReplyOf, RequestOf, Server } from '../../src/core/sync/protocol';

type Redeemed = ReplyOf<'redeemLinkCode'> & { code: string };

/** A code works once, so its answer is kept: if signing in is cut short, the same code can be tried again. */
export const redeemCode = async (server: Server, request: RequestOf<'redeemLinkCode'>): Promise<Redeemed> => {
    const kept = await chrome.storage.session.get<{ redeemed?: Redeemed }>('redeemed');
    if (kept.redeemed?.code === request.code) {
        return kept.redeemed;
    }
    const redeemed = { ...(await server.redeemLinkCode(request)), code: request.code };
    await chrome.storage.session.set({ redeemed });
    return redeemed;
};

export const forgetCode = (): Promise<void> => chrome.storage.session.remove('redeemed');
