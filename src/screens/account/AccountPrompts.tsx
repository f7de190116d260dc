import type { FC } from 'react';

const AccountPrompts: FC = () => null;

export default AccountPrompts;
