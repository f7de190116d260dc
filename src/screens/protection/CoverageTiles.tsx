import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Laptop from 'lucide-react-native/icons/laptop';
import ListX from 'lucide-react-native/icons/list-x';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Glyph, { type GlyphShape } from '../../components/Glyph';
import Grid from '../../components/Grid';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { linkedBrowsers } from '../../core/protection/layers';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLayerStatus, selectPending, selectRuleDomains } from '../../store/protection/selectors';
import { selectPreferences } from '../../store/selectors';

interface TileProps {
    route: 'BlockList' | 'PausedApps' | 'CoolingOff' | 'Devices';
    glyph: GlyphShape;
    title: string;
    detail: string;
}

const CoverageTiles: FC = () => {
    const { t } = useTranslation(['protection', 'blockList', 'coolingOff', 'devices', 'common']);
    const { categoryOn, coolingOffHours } = useAppSelector(selectPreferences);
    const blocked = useAppSelector(selectRuleDomains).block.length;
    const paused = useAppSelector(selectLayerStatus)?.pausedAppCount ?? 0;
    const waiting = useAppSelector(selectPending).length;
    const linked = useAppSelector(state => linkedBrowsers(state.records.device).length);
    const builtIn = blocked > 0 ? t('tiles.builtInPlus', { count: blocked }) : t('tiles.builtIn');
    const wait = coolingOffHours > 0 ? t('common:hours', { count: coolingOffHours }) : t('common:off');
    return (
        <Grid>
            <Tile
                route="BlockList"
                glyph={ListX}
                title={t('blockList:title')}
                detail={categoryOn ? builtIn : t('tiles.own', { count: blocked })}
            />
            <Tile
                route="PausedApps"
                glyph={CirclePause}
                title={t('apps.title')}
                detail={t('apps.count', { count: paused })}
            />
            <Tile
                route="CoolingOff"
                glyph={Hourglass}
                title={t('coolingOff:title')}
                detail={waiting > 0 ? t('tiles.waiting', { count: waiting }) : wait}
            />
            <Tile
                route="Devices"
                glyph={Laptop}
                title={t('devices:title')}
                detail={t('tiles.browsers', { count: linked })}
            />
        </Grid>
    );
};

const Tile: FC<TileProps> = ({ route, glyph, title, detail }) => {
    const navigation = useNavigation();
    return (
        <Tappable onPress={() => navigation.navigate(route)}>
            <Card paddingVertical="s" paddingRight="xs">
                <Glyph shape={glyph} color="blue" />
                <Text variant="strong" marginTop="xs">
                    {title}
                </Text>
                <Text variant="caption">{detail}</Text>
            </Card>
        </Tappable>
    );
};

export default CoverageTiles;
