import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {radius, spacing} from '../../styles/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View
              style={[
                layout.center,
                styles.thumb,
                isSelected && styles.selectedThumb,
              ]}>
              <AppText
                variant="captionBold"
                color={isSelected ? 'primary' : 'textSecondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingHorizontal: 3,
  },
  // The track is thinner than the touch targets on top of it.
  track: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radius.small + 3,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {paddingVertical: 7},
  thumb: {flexGrow: 1, paddingHorizontal: 14, borderRadius: radius.small},
  selectedThumb: {backgroundColor: colors.surface},
}));
