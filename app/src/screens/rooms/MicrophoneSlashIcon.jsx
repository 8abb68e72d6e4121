import Svg, {Path} from 'react-native-svg';

/** Heroicons has none, so this is drawn on their grid. */
export default function MicrophoneSlashIcon({size = 24, ...props}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke="currentColor"
      strokeWidth={1.5}
      strokeLinecap="round"
      {...props}>
      <Path d="M3 3l18 18M9 5a3 3 0 0 1 6 0v6M9 9v3a3 3 0 0 0 5 2.2M6 11v1a6 6 0 0 0 10.2 4.2M18 11v1a6 6 0 0 1-.3 1.9M12 18v4M8.5 22h7" />
    </Svg>
  );
}
