import type { FC } from 'react';

const ProtectionScreen: FC = () => null;

export default ProtectionScreen;
