import type { FC } from 'react';

const NotAdultSiteAction: FC<{ url: string }> = () => null;

export default NotAdultSiteAction;
