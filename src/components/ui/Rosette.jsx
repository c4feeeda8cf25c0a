import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';
import { ROSETTE_PATH } from './petalPath';

/** The Manjira logo. `color` is a key of the theme's colours or a literal colour. */
export function Rosette({ size = 26, color = 'accent' }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Path d={ROSETTE_PATH} fill={colors[color] ?? color} />
    </Svg>
  );
}
