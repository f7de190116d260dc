import type { FC } from 'react';

const SubscriptionNotice: FC = () => null;

export default SubscriptionNotice;
