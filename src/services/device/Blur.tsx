import { BlurView } from '@react-native-community/blur';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { BlurProps } from '../../types/views';

const Blur: FC<BlurProps> = ({ scheme }) => (
    <BlurView blurType={scheme} blurAmount={12} style={StyleSheet.absoluteFill} />
);

export default Blur;
