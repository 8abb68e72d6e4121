import {StyleSheet, View} from 'react-native';
import HallFrame from '../../platform/HallFrame';

/** Shows a `page` from `useHallPage`, with `placeholder` over it until its first frame. */
export default function HallPage({page, placeholder, style}) {
  return (
    <View style={[styles.page, style]}>
      {page.frameProps && <HallFrame {...page.frameProps} />}
      {!page.isDrawn && (
        <View style={StyleSheet.absoluteFill}>{placeholder}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({page: {overflow: 'hidden'}});
