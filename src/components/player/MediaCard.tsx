import type { FC } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useMedia } from '../../context/MediaContext';
import type { MediaItem } from '../../core/player/content';
import { CONTENT_WIDTH } from '../../theme';
import Box from '../Box';
import Text from '../Text';
import type { Look } from './looks';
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
        <Box accessible role="img" aria-label={item.body} alignItems="center" gap="m">
            <Box borderRadius="l" style={[styles.frame, { width: side, height: side, backgroundColor: look.ornament }]}>
                {item.type === 'image' ? (
                    <Picture asset={item.mediaAsset} onError={onError} />
                ) : (
                    <Video asset={item.mediaAsset} playing={live && !still} onError={onError} />
                )}
            </Box>
            {/* Words inside a picture cannot follow the system's text size. */}
            {fontScale >= LARGE_TEXT && <Text>{item.body}</Text>}
        </Box>
    );
};

const styles = StyleSheet.create({
    frame: { overflow: 'hidden', pointerEvents: 'none' },
});

export default MediaCard;
