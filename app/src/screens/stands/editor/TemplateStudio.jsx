import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import HallPage from '../../../components/hall/HallPage';
import useSettledText from '../../../hooks/useSettledText';
import useWide from '../../../hooks/useWide';
import {radii, space} from '../../../theme';
import FlatCard from '../FlatCard';
import useBoothPage from '../useBoothPage';

const PICTURE = {width: 320, height: 320};

/** The booth as it is being edited. The same page draws the stand in every template for `onPictures`. */
export default function TemplateStudio({stand, onPictures}) {
  const isBesidePreview = useWide();
  const page = useBoothPage(stand, {
    templatePictures: ({pictures}) => onPictures(pictures),
  });

  const {send, isDrawn} = page;
  const look = useSettledText(
    JSON.stringify({...JSON.parse(page.look), template: 1}),
  );
  useEffect(() => {
    if (isDrawn) {
      send('drawTemplates', {stand: JSON.parse(look), ...PICTURE});
    }
  }, [send, isDrawn, look]);

  return (
    <View
      aria-hidden={isBesidePreview}
      inert={isBesidePreview}
      style={isBesidePreview ? styles.unseen : styles.seen}>
      <HallPage
        page={page}
        placeholder={<FlatCard stand={stand} />}
        style={styles.page}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  seen: {height: 220, marginBottom: space.xs},
  // A page without any size draws nothing.
  unseen: {
    position: 'absolute',
    width: 32,
    height: 32,
    opacity: 0,
    pointerEvents: 'none',
  },
  page: {flex: 1, borderRadius: radii.md},
});
