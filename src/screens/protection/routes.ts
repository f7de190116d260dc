import type { Layer } from '../../core/native/queue';
import BlockListScreen from '../blockList/BlockListScreen';
import ImportListScreen from '../blockList/ImportListScreen';
import BrowserGuideScreen from './BrowserGuideScreen';
import ConsentScreen from './ConsentScreen';
import CoolingOffScreen from './CoolingOffScreen';
import PausedAppsScreen from './PausedAppsScreen';
import ProtectionTestScreen from './ProtectionTestScreen';

export type ProtectionRoutes = {
    BrowserGuide: undefined;
    Consent: { layer: Layer };
    ProtectionTest: undefined;
    PausedApps: undefined;
    CoolingOff: undefined;
    BlockList: undefined;
    ImportList: undefined;
};

export const protectionScreens = {
    BrowserGuide: BrowserGuideScreen,
    Consent: ConsentScreen,
    ProtectionTest: ProtectionTestScreen,
    PausedApps: PausedAppsScreen,
    CoolingOff: CoolingOffScreen,
    BlockList: BlockListScreen,
    ImportList: ImportListScreen,
};
