import type { FC } from 'react';

const ProtectionSetup: FC = () => null;

export default ProtectionSetup;
