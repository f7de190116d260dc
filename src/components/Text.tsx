import { createText } from '@shopify/restyle';
import type { Theme } from '../theme';

const Text = createText<Theme>();

export default Text;
