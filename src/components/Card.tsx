import type { ComponentProps, FC } from 'react';
import Box from './Box';

const Card: FC<ComponentProps<typeof Box>> = props => (
    <Box backgroundColor="card" borderColor="border" borderWidth={1} borderRadius="m" padding="m" {...props} />
);

export default Card;
