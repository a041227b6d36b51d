import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {StackParams} from '../App/routes';

export const useAppNavigation = (): NativeStackNavigationProp<StackParams> =>
  useNavigation();
