import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import HallPage from '../../../components/hall/HallPage';
import useBottomInset from '../../../hooks/useBottomInset';
import useWide from '../../../hooks/useWide';
import {
  drawingFailed,
  selectHasMoved,
  selectPlace,
  selectSoughtId,
  standReached,
  standSought,
} from '../../../store/hallView';
import {radii, space} from '../../../theme';
import FilterPills from '../hall/FilterPills';
import FloorButtons from './FloorButtons';
import Found from './Found';
import Opening from './Opening';
import useFound from './useFound';
import useWalkablePage from './useWalkablePage';

/** The hall in 3D, with its controls floating over it. `index` is of the filtered stands. */
export default function Floor({
  hall,
  index,
  categoryNames,
  filters,
  onFilter,
  ways,
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const bottomInset = useBottomInset();
  const isWide = useWide();
  const isFocused = useIsFocused();
  const soughtId = useSelector(selectSoughtId);
  const hasMoved = useSelector(selectHasMoved);
  const isAbove = useSelector(state => Boolean(selectPlace(state)?.overview));
  const found = useFound(index, filters, onFilter);
  const page = useWalkablePage({
    stands: hall.items,
    categoryNames,
    on: {
      // A second tap can arrive while the first is opening its stand.
      tapStand: ({id}) => isFocused && ways.toStand(id),
      unavailable: () => dispatch(drawingFailed()),
    },
  });
  const {send, isDrawn} = page;

  useEffect(() => {
    send?.('highlight', {ids: found.stands?.map(({id}) => id) ?? null});
  }, [send, found.stands]);

  // From an aisle, most of what was found would be out of sight.
  useEffect(() => {
    if (found.asked) {
      send?.('overview', {on: true});
    }
  }, [send, found.asked]);

  useEffect(() => {
    if (soughtId && isDrawn && isFocused) {
      Keyboard.dismiss();
      send('goTo', {id: soughtId});
      dispatch(standReached());
    }
  }, [send, soughtId, isDrawn, isFocused, dispatch]);

  return (
    <View style={styles.fill}>
      <HallPage
        page={page}
        placeholder={<Opening />}
        style={[styles.fill, !isWide && styles.behindCorners]}
      />
      <View style={styles.top}>
        <FilterPills
          floating
          stands={hall.items}
          categoryNames={categoryNames}
          filters={filters}
          onChange={onFilter}
        />
      </View>
      <View style={[styles.foot, {bottom: bottomInset + space.md}]}>
        {isDrawn && (
          <FloorButtons
            hint={!hasMoved && !found.stands && t('stands.floor.hint')}
            isAbove={isAbove}
            onOverview={() => send('overview', {on: !isAbove})}
            canEnterVr={page.canEnterVr}
          />
        )}
        {found.stands && (
          <Found {...found} onShow={id => dispatch(standSought(id))} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  // It reaches up behind the header's round corners.
  behindCorners: {marginTop: -radii.header},
  top: {
    position: 'absolute',
    top: space.md,
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  foot: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
