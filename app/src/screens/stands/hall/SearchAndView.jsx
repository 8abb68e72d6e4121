import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useWide from '../../../hooks/useWide';
import {
  AS_LIST,
  IN_3D,
  chooseView,
  selectHallView,
} from '../../../store/hallView';
import {colors, radii, sizes, space} from '../../../theme';
import {SearchTextBox} from './SearchText';

const VIEWS = [
  {view: IN_3D, title: 'stands.view.in3d'},
  {view: AS_LIST, title: 'stands.view.list'},
];

const ViewSwitch = memo(function ViewSwitch() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const shown = useSelector(selectHallView);
  return (
    <View
      role="radiogroup"
      aria-label={t('stands.view.label')}
      style={styles.track}>
      {VIEWS.map(({view, title}) => (
        <Tappable
          key={view}
          role="radio"
          aria-checked={view === shown}
          onNavy={view !== shown}
          onPress={() => dispatch(chooseView(view))}
          style={[styles.segment, view === shown && styles.chosen]}>
          <Text
            variant="pill"
            color={view === shown ? 'primary' : 'onPrimary'}
            maxFontSizeMultiplier={1.4}>
            {t(title)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
});

/** The Hall's search field, and beside it the switch between 3D and the list. */
export default function SearchAndView({style, ...props}) {
  const {t} = useTranslation();
  const isWide = useWide();
  return (
    <View style={styles.row}>
      <View style={style || styles.search}>
        <SearchTextBox
          {...props}
          placeholder={isWide ? props.label : t('common.search')}
          style={styles.box}
        />
      </View>
      <ViewSwitch />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  search: {flex: 1},
  // Set apart like this, a key press makes a browser lay out the field alone.
  box: Platform.select({
    web: {position: 'absolute', inset: 0, contain: 'size layout'},
  }),
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.glassSolid,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.field,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
  },
  chosen: {backgroundColor: colors.surface},
});
