import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

/** A bench with the middle of its base at the origin. */
export function BenchShape({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
      <Path d="M-29-42V0M29-42V0" stroke="#263943" strokeWidth={3.5} />
      <Rect x={-37} y={-44} width={74} height={9} rx={2.5} fill="#C98F55" />
      <Rect x={-37} y={-32.5} width={74} height={9} rx={2.5} fill="#BC8049" />
      <Rect x={-41} y={-19} width={82} height={7} rx={2.5} fill="#A56C3A" />
      <Rect x={-8} y={-42.2} width={16} height={5.4} rx={1} fill="#F6E2AE" />
      <Path d="M-39-19v-7h6M39-19v-7h-6" stroke="#263943" strokeWidth={2.5} fill="none" />
    </G>
  );
}
