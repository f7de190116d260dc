import type { FC } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useMedia } from '../../context/MediaContext';
import type { MediaItem } from '../../core/player/content';
import { borderRadii, CONTENT_WIDTH, spacing } from '../../theme/tokens';
import type { Look } from './looks';
import PlayerText from './PlayerText';
import { useStillness } from './useStillness';

interface MediaCardProps {
    item: MediaItem;
    look: Look;
    live: boolean;
    /** Height that the host uses for its insets and its own control. */
    takenHeight: number;
    onError: () => void;
}

// Reckoning with the room that the bar and buttons take, instead of measuring it, sizes the first frame right.
const CONTROLS_HEIGHT = 280;
const MARGINS = 32;
const SMALLEST_SIDE = 260;
const LARGE_TEXT = 1.3;

const MediaCard: FC<MediaCardProps> = ({ item, look, live, takenHeight, onError }) => {
    const { Picture, Video } = useMedia();
    const { width, height, fontScale } = useWindowDimensions();
    const still = useStillness();
    const side = Math.min(
        Math.min(width, CONTENT_WIDTH) - MARGINS,
        Math.max(SMALLEST_SIDE, height - takenHeight - CONTROLS_HEIGHT),
    );
    return (
        <View accessible role="img" aria-label={item.body} style={styles.container}>
            <View style={[styles.frame, { width: side, height: side, backgroundColor: look.ornament }]}>
                {item.type === 'image' ? (
                    <Picture asset={item.mediaAsset} onError={onError} />
                ) : (
                    <Video asset={item.mediaAsset} playing={live && !still} onError={onError} />
                )}
            </View>
            {/* Words inside a picture cannot follow the system's text size. */}
            {fontScale >= LARGE_TEXT && <PlayerText>{item.body}</PlayerText>}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: spacing.m },
    frame: { borderRadius: borderRadii.l, overflow: 'hidden', pointerEvents: 'none' },
});

export default MediaCard;
