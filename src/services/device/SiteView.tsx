import type { FC } from 'react';
import { WebView } from 'react-native-webview';
import type { SiteViewProps } from '../../types/views';

const WEB_ADDRESS = /^(https?|about|blob):/i;

const SiteView: FC<SiteViewProps> = ({ url, mayLoad, onLoaded, onFailed }) => (
    <WebView
        source={{ uri: url }}
        incognito
        cacheEnabled={false}
        allowsLinkPreview={false}
        // A new window, or an origin off this list, would be handed to another app and slip past the rules.
        setSupportMultipleWindows={false}
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={request =>
            // Android leaves `isTopFrame` out, and asks about pages alone.
            WEB_ADDRESS.test(request.url) && mayLoad(request.url, request.isTopFrame !== false)
        }
        onLoad={onLoaded}
        onError={onFailed}
    />
);

export default SiteView;
