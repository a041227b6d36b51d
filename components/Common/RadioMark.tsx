import type {FC} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../styles/theme';

interface RadioMarkProps {
  isSelected: boolean;
}

export const RadioMark: FC<RadioMarkProps> = ({isSelected}) => {
  const styles = useStyles();
  return <View style={[styles.mark, isSelected && styles.selectedMark]} />;
};

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.controlTrack,
  },
  selectedMark: {borderWidth: 7, borderColor: colors.primary},
}));
