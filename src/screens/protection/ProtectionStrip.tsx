import type { FC } from 'react';

const ProtectionStrip: FC = () => null;

export default ProtectionStrip;
