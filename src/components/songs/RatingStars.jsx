import { StyleSheet, View } from 'react-native';

import { playerStrings } from '../../strings/player';
import { Star } from '../../theme/icons';
import { IconButton } from '../ui/IconButton';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** @param {{stars: number|null, onChange: (stars: number) => void}} props */
export function RatingStars({ stars, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={playerStrings.feedback.rating}
      style={styles.row}
    >
      {STAR_VALUES.map(value => (
        <IconButton
          key={value}
          role="radio"
          aria-checked={value === stars}
          icon={Star}
          color="accent"
          isFilled={value <= (stars ?? 0)}
          label={playerStrings.feedback.rate(value)}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
