import { useEffect, useRef, type FC } from 'react';
import { WebView } from 'react-native-webview';
import type { SiteViewProps } from '../../types/views';

const WEB_ADDRESS = /^(https?|about|blob):/i;

/** Android reports a page that failed as loaded, and then as failed. That must not use up the pass. */
const WAIT_FOR_FAILURE = 150;

const SiteView: FC<SiteViewProps> = ({ url, mayLoad, onLoaded, onFailed }) => {
    const arrival = useRef<ReturnType<typeof setTimeout>>(undefined);
    useEffect(() => () => clearTimeout(arrival.current), []);

    const arrive = () => {
        clearTimeout(arrival.current);
        arrival.current = setTimeout(onLoaded, WAIT_FOR_FAILURE);
    };
    const fail = () => {
        clearTimeout(arrival.current);
        onFailed();
    };

    return (
        <WebView
            source={{ uri: url }}
            incognito
            cacheEnabled={false}
            allowsLinkPreview={false}
            // The default is true, which lets iOS keep a page's video over the Home Screen after the app is left.
            allowsPictureInPictureMediaPlayback={false}
            mediaCapturePermissionGrantType="deny"
            // A new window, or an origin off this list, would be handed to another app and slip past the rules.
            setSupportMultipleWindows={false}
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={request =>
                // Android leaves `isTopFrame` out, and asks about a frame only if its address is not http or https.
                WEB_ADDRESS.test(request.url) && mayLoad(request.url, request.isTopFrame ?? /^http/i.test(request.url))
            }
            onLoad={arrive}
            onError={fail}
            onContentProcessDidTerminate={fail}
            onRenderProcessGone={fail}
        />
    );
};

export default SiteView;
