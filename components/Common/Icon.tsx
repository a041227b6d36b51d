import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {View} from 'react-native';
import {useColors} from '../../styles/theme';
import type {ColorName} from '../../styles/tokens';
import {icons, type IconName} from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A work's colour; it overrides `color`. */
  tint?: string;
}

export const Icon = memo<IconProps>(
  ({name, size = 20, color = 'primary', tint}) => {
    const colors = useColors();
    return (
      <View aria-hidden>
        <FontAwesomeIcon
          icon={icons[name]}
          size={size}
          color={tint ?? colors[color]}
        />
      </View>
    );
  },
);
