import { account } from './account';
import { blockList } from './blockList';
import { common } from './common';
import { coolingOff } from './coolingOff';
import { devices } from './devices';
import { home } from './home';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { player } from './player';
import { progress } from './progress';
import { protection } from './protection';
import { settings } from './settings';
import { styles } from './styles';
import { transfer } from './transfer';
import { visit } from './visit';

/** The phone app's namespaces. An extension page picks only those it draws. */
export const appCopy = {
    account,
    blockList,
    common,
    coolingOff,
    devices,
    home,
    onboarding,
    paywall,
    player,
    progress,
    protection,
    settings,
    styles,
    transfer,
    visit,
};
