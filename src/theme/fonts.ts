import { FONT } from './tokens';

export const FONT_FILES = {
  [FONT.regular]: require('../../assets/fonts/Figtree-Regular.ttf'),
  [FONT.medium]: require('../../assets/fonts/Figtree-Medium.ttf'),
  [FONT.semiBold]: require('../../assets/fonts/Figtree-SemiBold.ttf'),
  [FONT.bold]: require('../../assets/fonts/Figtree-Bold.ttf'),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};
