import type { ReactNode } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

export const ILLUSTRATION_COLORS = {
  sun: '#F7D08A',
  hill: '#2F7F72',
  lightTree: '#5FA897',
  darkTree: '#3F8F80',
};

type Placement = { x: number; y: number; scale: number };

/** The house of the app icon. Its origin is the top left of a 110 x 106 box. */
export function House({ x, y, scale }: Placement): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Rect x={74} y={6} width={12} height={28} rx={2} fill="#B9582C" />
      <Path d="M10 52 55 14l45 38v54H10z" fill="#FFF8EC" />
      <Path
        d="M2 55 55 10l53 45"
        fill="none"
        stroke="#D9713F"
        strokeWidth={11}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M55 90c-16-10-21-17-21-24a11 11 0 0 1 21-4 11 11 0 0 1 21 4c0 7-5 14-21 24z" fill="#F2B84B" />
    </G>
  );
}

/** Its origin is the centre of the crown. */
export function Tree({ x, y, scale, color }: Placement & { color: string }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse rx={10} ry={13} fill={color} />
      <Rect x={-0.9} y={2} width={1.8} height={16} rx={0.9} fill="#0B453F" />
    </G>
  );
}
