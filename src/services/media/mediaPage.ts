export type MediaKind = 'video' | 'audio';

const MIME_TYPES: Record<MediaKind, string> = { video: 'video/mp4', audio: 'audio/mpeg' };

/**
 * The page pauses itself while hidden, because Android defers `injectJavaScript` until the activity resumes.
 * iOS renders no frame of a video that has never played, so a paused video autoplays and pauses on `playing`.
 */
const PLAYBACK_CONTROLLER = `
let isPlaybackRequested = media.autoplay;
function syncPlayback() {
    if (isPlaybackRequested && !document.hidden) {
        media.onplaying = null;
        media.play();
    } else {
        media.onplaying = () => media.pause();
        if (!media.paused) media.pause();
    }
}
document.addEventListener('visibilitychange', syncPlayback);
`;

/**
 * A page that holds one looping file and posts a message if it cannot play it. The file is inside the page, so the
 * web view needs neither file access nor the network.
 */
export const mediaPage = (kind: MediaKind, base64: string): string => `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>video { position: fixed; inset: 0; width: 100%; height: 100%; object-fit: cover; }</style>
<script>addEventListener('error', () => ReactNativeWebView.postMessage('failed'), true);</script>
<${kind} id="media" preload="auto" loop ${kind === 'video' ? 'autoplay muted playsinline' : ''}>
<source type="${MIME_TYPES[kind]}" src="data:${MIME_TYPES[kind]};base64,${base64}">
</${kind}>
<script>${PLAYBACK_CONTROLLER}</script>`;

export const playbackScript = (playing: boolean): string => `isPlaybackRequested = ${playing}; syncPlayback(); true;`;
