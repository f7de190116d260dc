export interface MixedSite {
    name: string;
    /** Each becomes a block rule. The first is the site's own address; the rest serve its pages or media. */
    domains: [string, ...string[]];
}

/** General sites that also carry adult content. The built-in list leaves them open; the user can block each in a tap. */
export const MIXED_SITES: readonly MixedSite[] = [
    { name: 'Reddit', domains: ['reddit.com', 'redd.it'] },
    { name: 'X', domains: ['x.com', 'twitter.com', 'twimg.com'] },
    { name: 'Instagram', domains: ['instagram.com'] },
    { name: 'TikTok', domains: ['tiktok.com'] },
    { name: 'Tumblr', domains: ['tumblr.com'] },
    { name: 'Bluesky', domains: ['bsky.app'] },
    { name: 'Discord', domains: ['discord.com', 'discordapp.com'] },
    { name: 'Telegram', domains: ['telegram.org', 't.me'] },
    { name: '4chan', domains: ['4chan.org', '4cdn.org'] },
    { name: 'DeviantArt', domains: ['deviantart.com'] },
    { name: 'Pixiv', domains: ['pixiv.net'] },
    { name: 'Patreon', domains: ['patreon.com'] },
    { name: 'Archive of Our Own', domains: ['archiveofourown.org'] },
    { name: 'Civitai', domains: ['civitai.com'] },
    { name: 'Newgrounds', domains: ['newgrounds.com'] },
    { name: 'VK', domains: ['vk.com', 'vk.ru', 'vkvideo.ru'] },
];
