import Svg, { Path } from 'react-native-svg';

/** Path data in a 24 × 24 box. Child screens draw these, so start-up loads no icon font. */
const ICON_PATHS = {
  play: { fill: 'M8.5 5.5L18.5 12L8.5 18.5Z' },
  skip: { fill: 'M4.5 7L11 12L4.5 17ZM13.5 7L20 12L13.5 17Z' },
  home: { fill: 'M12 4L20.5 11.5H18V19.5H15.2V13.5H8.8V19.5H6V11.5H3.5Z' },
  speaker: {
    fill: 'M3.5 9.8H6.5L10.8 6V18L6.5 14.2H3.5Z',
    stroke: 'M15 9Q17 12 15 15M18.3 6Q23 12 18.3 18',
  },
  grid: { fill: 'M4.5 4.5h5v5h-5ZM14.5 4.5h5v5h-5ZM4.5 14.5h5v5h-5ZM14.5 14.5h5v5h-5Z' },
  parent: {
    fill: 'M5.5 5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M3.5 21V16a4.5 4.5 0 0 1 9 0V21ZM16.7 11.5a1.6 1.6 0 1 0 3.2 0a1.6 1.6 0 1 0-3.2 0M15.8 21V19a2.5 2.5 0 0 1 5 0V21Z',
  },
  back: { stroke: 'M19 12H5.5M11 5.5L4.5 12L11 18.5' },
  next: { stroke: 'M5 12H18.5M13 5.5L19.5 12L13 18.5' },
  close: { stroke: 'M6.5 6.5L17.5 17.5M17.5 6.5L6.5 17.5' },
  check: { stroke: 'M5 12.5L10 17.5L19 7' },
  undo: { stroke: 'M9 4.5L4 9.5L9 14.5M4.5 9.5H15a5 5 0 0 1 0 10H11' },
  replay: { stroke: 'M5.5 8.5A7.3 7.3 0 1 1 5.2 14.8M4.5 4V9H9.5' },
} satisfies Record<string, IconPaths>;

interface IconPaths {
  fill?: string;
  stroke?: string;
}

export type ChildIconName = keyof typeof ICON_PATHS;

interface ChildIconProps {
  name: ChildIconName;
  size: number;
  color: string;
}

export function ChildIcon({ name, size, color }: ChildIconProps) {
  const paths: IconPaths = ICON_PATHS[name];
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {paths.fill && <Path d={paths.fill} fill={color} strokeWidth={2} />}
      {paths.stroke && <Path d={paths.stroke} fill="none" strokeWidth={paths.fill ? 2.2 : 3} />}
    </Svg>
  );
}
