import ProtectionScreen from './ProtectionScreen';

export type ProtectionRoutes = { BlockList: undefined };

export const protectionScreens = { BlockList: ProtectionScreen };
