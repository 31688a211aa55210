import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColourToken } from '../theme/tokens';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  colour?: ColourToken;
}

export function Icon({ name, size = 20, colour = 'textPrimary' }: Props): ReactElement {
  const { colours } = useTheme();
  return <Ionicons name={name} size={size} color={colours[colour]} aria-hidden />;
}
