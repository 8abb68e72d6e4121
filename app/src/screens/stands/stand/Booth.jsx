import {useNavigationState, useRoute} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import HallPage from '../../../components/hall/HallPage';
import FlatCard from '../FlatCard';
import useBoothPage from '../useBoothPage';

function Drawn({stand, placeholder, onLoadError}) {
  const page = useBoothPage(stand, {loadError: onLoadError});
  return <HallPage page={page} placeholder={placeholder} style={styles.fill} />;
}

/** The stand's booth in 3D, filling its parent. */
export default function Booth({stand, onLoadError}) {
  const {key} = useRoute();
  // Each page holds graphics memory, and a walk from stand to related stand has no end.
  const isNear = useNavigationState(({routes}) =>
    routes.slice(-2).some(route => route.key === key),
  );
  const card = <FlatCard stand={stand} variant="display" />;
  return isNear ? (
    <Drawn stand={stand} placeholder={card} onLoadError={onLoadError} />
  ) : (
    card
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
