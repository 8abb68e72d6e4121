import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme';

export default function useWide() {
  return useWindowDimensions().width >= sizes.wideFrom;
}
