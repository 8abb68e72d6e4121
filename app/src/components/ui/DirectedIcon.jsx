import {StyleSheet} from 'react-native';
import useDirection from '../../hooks/useDirection';
import Icon from './Icon';

/** An arrow or chevron, drawn for left to right and mirrored otherwise. */
export default function DirectedIcon({style, ...props}) {
  const isMirrored = useDirection() === 'rtl';
  return <Icon {...props} style={[isMirrored && styles.mirrored, style]} />;
}

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
