import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

/** A tree with its base at the origin. */
export function TreeShape({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M-6 0C-3-18-3-34-4-58h8C3-34 3-18 7 0z" fill="#6B4A32" />
      <Circle cx={-28} cy={-68} r={25} fill="#2C7A57" />
      <Circle cx={28} cy={-70} r={26} fill="#2C7A57" />
      <Circle cx={0} cy={-92} r={33} fill="#3C9468" />
      <Circle cx={-19} cy={-76} r={22} fill="#3C9468" />
      <Circle cx={15} cy={-70} r={21} fill="#358860" />
      <Circle cx={-11} cy={-102} r={17} fill="#5DB07E" />
      <Circle cx={24} cy={-88} r={11} fill="#4CA273" />
      <Path
        d="M0-36V-66M0-44l-14-15M0-50l13-13"
        stroke="#6B4A32"
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}
