import Svg, { Circle, Path } from 'react-native-svg';

/** Foyer's logo, with the props of an icon. assets/icon.svg has the same paths. */
export function DoorMark({ size, color }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M2.5 20.5H5.5V6a2 2 0 0 1 2-2H10M5.5 20.5H10M18.5 20.5h3M10 2.2l7 1.6a2 2 0 0 1 1.5 1.9v14.8L10 22z" />
      <Circle cx={13} cy={12.4} r={1.1} fill={color} stroke="none" />
    </Svg>
  );
}
