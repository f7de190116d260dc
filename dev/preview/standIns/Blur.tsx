import type { CSSProperties, FC } from 'react';

const Blur: FC = () => <div style={style} />;

const style: CSSProperties = { position: 'absolute', inset: 0, backdropFilter: 'blur(10px)' };

export default Blur;
