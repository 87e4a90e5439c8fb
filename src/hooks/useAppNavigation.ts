import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootParams } from '../navigation/types';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParams>>();
}
