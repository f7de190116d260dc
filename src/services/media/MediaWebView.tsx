import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useRef, useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { WebView } from 'react-native-webview';
import type { MediaAsset } from '../../core/player/content';
import { mediaPage, playbackScript, type MediaKind } from './mediaPage';

interface MediaWebViewProps {
    kind: MediaKind;
    asset: MediaAsset;
    playing: boolean;
    onError?: () => void;
}

/**
 * A bundled file is on Metro's server in a debug build, in the app's folder on iOS, and a raw resource on Android.
 * expo-asset turns each into a local file.
 */
const readBase64 = async (asset: MediaAsset): Promise<string> => {
    const { localUri } = await Asset.fromModule(asset).downloadAsync();
    return ReactNativeBlobUtil.fs.readFile(decodeURI(localUri!).replace('file://', ''), 'base64');
};

const MediaWebView: FC<MediaWebViewProps> = ({ kind, asset, playing, onError }) => {
    const view = useRef<WebView>(null);
    const [source, setSource] = useState<{ html: string }>();
    const [loads, setLoads] = useState(0);
    const fail = useEffectEvent(() => onError?.());

    useEffect(() => {
        let current = true;
        readBase64(asset).then(
            base64 => current && setSource({ html: mediaPage(kind, base64) }),
            () => current && fail(),
        );
        return () => {
            current = false;
        };
    }, [asset, kind]);

    useEffect(() => {
        if (loads > 0) {
            view.current?.injectJavaScript(playbackScript(playing));
        }
    }, [loads, playing]);

    return (
        source && (
            <WebView
                ref={view}
                source={source}
                allowsInlineMediaPlayback
                mediaPlaybackRequiresUserAction={false}
                scrollEnabled={false}
                importantForAccessibility="no-hide-descendants"
                style={styles.clear}
                onLoad={() => setLoads(count => count + 1)}
                onMessage={onError}
                onError={onError}
                onContentProcessDidTerminate={onError}
                onRenderProcessGone={onError}
            />
        )
    );
};

const styles = StyleSheet.create({
    clear: { backgroundColor: 'transparent' },
});

export default MediaWebView;
