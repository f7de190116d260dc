// Entry point of the interruption and panic pages. The import order matters: `interruptionSetup` sends its requests
// first, so that they complete while the player's modules initialize.
import { initialView } from './interruptionSetup';
import { showView } from './showView';

void initialView.then(showView);
