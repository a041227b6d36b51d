import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius} from '../../styles/tokens';

interface WeightBarProps {
  weights: number[];
  tint: string;
}

/** One segment per step, as wide as its weight and darker toward the end. */
export const WeightBar: FC<WeightBarProps> = ({weights, tint}) => (
  <View aria-hidden style={styles.bar}>
    {weights.map((weight, index) => (
      <View
        key={index}
        style={[
          styles.segment,
          {
            flexGrow: weight,
            backgroundColor: tint,
            opacity: 0.15 + (0.85 * (index + 1)) / weights.length,
          },
        ]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3},
  segment: {minWidth: 2, height: 8, borderRadius: radius.pill},
});
