import type {FC} from 'react';
import {Image} from 'react-native';
import appIcon from '../../assets/app-icon.png';

interface AppIconProps {
  size: number;
}

export const AppIcon: FC<AppIconProps> = ({size}) => (
  <Image
    aria-hidden
    source={appIcon}
    style={{width: size, height: size, borderRadius: size * 0.22}}
  />
);
