import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import {pageOf} from '@exhibition/rules/rooms';
import IconButton from '../../../components/ui/IconButton';
import Text from '../../../components/ui/Text';
import useWide from '../../../hooks/useWide';
import {space} from '../../../theme';
import Tile from '../Tile';

// Beside the person's own tile these fill a grid of nine, or of six.
const PAGE_SIZE = {wide: 8, narrow: 5};
const STRIP_SIZE = {wide: 4, narrow: 2};

function Pager({page, pages, onTurn}) {
  const {t} = useTranslation();
  const turn = (icon, label, to) => (
    <IconButton
      directed
      variant="onNavy"
      icon={icon}
      label={label}
      disabled={to < 0 || to >= pages}
      onPress={() => onTurn(to)}
    />
  );
  return (
    <View style={styles.pager}>
      {turn(ChevronLeftIcon, t('rooms.page.previous'), page - 1)}
      <Text color="onPrimary">
        {t('rooms.page.of', {page: page + 1, pages})}
      </Text>
      {turn(ChevronRightIcon, t('rooms.page.next'), page + 1)}
    </View>
  );
}

/** The cell of a grid of `count`, whose longer side follows the screen's. */
function cellOf(count, isLandscape) {
  const more = Math.ceil(Math.sqrt(count));
  const fewer = Math.ceil(count / more);
  const [columns, rows] = isLandscape ? [more, fewer] : [fewer, more];
  // Rounded down, or the last of a row may wrap.
  const share = parts => `${Math.floor(10_000 / parts) / 100}%`;
  return {width: share(columns), height: share(rows)};
}

/** A page of people, under the shared screen if there is one. */
export default function Stage({client, state}) {
  const {self, others, devices, received, tiles} = state;
  const {width, height} = useWindowDimensions();
  const breadth = useWide() ? 'wide' : 'narrow';
  const [wantedPage, setPage] = useState(0);

  const sharer = others.find(({streams}) => streams.screen);
  const size = Math.min(tiles, (sharer ? STRIP_SIZE : PAGE_SIZE)[breadth]);
  const {page, pages, shown} = pageOf(others, size, wantedPage);
  const shownIds = shown.map(({userId}) => userId).join();
  useEffect(() => client.show(shownIds.split(',')), [client, shownIds]);

  const cell = sharer
    ? styles.inStrip
    : cellOf(shown.length + 1, width > height);
  const tile = (person, props) => (
    <View key={person.userId} style={[styles.cell, cell]}>
      <Tile
        name={person.name}
        isSpeaking={person.isSpeaking}
        style={styles.fill}
        {...props}
      />
    </View>
  );
  return (
    <>
      {sharer && (
        <Tile
          isScreen
          name={sharer.name}
          track={received[sharer.streams.screen]}
          style={styles.fill}
        />
      )}
      <View style={[styles.grid, sharer ? styles.strip : styles.page]}>
        {shown.map(one =>
          tile(one, {track: received[one.streams.camera], muted: one.muted}),
        )}
        {self &&
          tile(self, {
            isSelf: true,
            track: devices.tracks.camera,
            muted: devices.muted,
          })}
      </View>
      {pages > 1 && <Pager page={page} pages={pages} onTurn={setPage} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  grid: {flexDirection: 'row', justifyContent: 'center', margin: -space.xs},
  page: {flex: 1, flexWrap: 'wrap'},
  strip: {height: 128},
  cell: {padding: space.xs},
  inStrip: {flex: 1, maxWidth: 220},
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
});
