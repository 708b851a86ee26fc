import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useIsDarkScheme } from '@/hooks/useColors';

import { BenchShape } from './BenchShape';
import { TreeShape } from './TreeShape';

export function Landscape(): ReactNode {
  const opacity = useIsDarkScheme() ? 0.85 : 1;
  return (
    <View aria-hidden style={[styles.frame, { opacity }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 170" preserveAspectRatio="xMidYMax slice">
        <Circle cx={84} cy={74} r={24} fill="#F8DFA0" opacity={0.92} />
        <G fill="#FFFFFF" opacity={0.2}>
          <Path d="M128 140V98h13v42zM143 140v-30h11v30zM172 140V90h12v50zM186 140v-36h14v36zM112 140v-26h14v26z" />
          <Path d="M159.5 140l2.3-72h2.4l2.3 72zM162.4 68V38h1.2v30z" />
          <Ellipse cx={163} cy={69} rx={6} ry={3.5} />
        </G>
        <Path d="M0 122c60-22 110-6 170 4s140-26 220-16v60H0z" fill="#3F9C86" />
        <TreeShape transform="translate(38 124) scale(0.3)" />
        <TreeShape transform="translate(62 123) scale(0.22)" />
        <Path d="M0 150c90-16 170-22 250-17s110 8 140 4v33H0z" fill="#6DBB8C" />
        <TreeShape transform="translate(312 146) scale(1.02)" />
        <BenchShape transform="translate(244 150) scale(0.72)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 390 / 170, pointerEvents: 'none' },
});
