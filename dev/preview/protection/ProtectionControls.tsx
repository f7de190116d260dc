import type { FC } from 'react';

const ProtectionControls: FC = () => null;

export default ProtectionControls;
