import { createBox } from '@shopify/restyle';
import type { Theme } from '../theme';

const Box = createBox<Theme>();

export default Box;
