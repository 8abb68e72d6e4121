import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import Button from '../../../components/ui/Button';
import useAreas from '../../../hooks/useAreas';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import ActionDisc, {DISC_WIDTH} from '../ActionDisc';

// A preview shows these. On a real stand, an area's action of the same name takes the place.
const USUAL = [
  {
    name: 'swapCard',
    title: 'stands.stand.swapCard',
    icon: IdentificationIcon,
  },
  {name: 'chat', title: 'stands.stand.chat', icon: ChatBubbleOvalLeftIcon},
  {
    name: 'requestMeeting',
    title: 'stands.stand.requestMeeting',
    icon: CalendarDaysIcon,
  },
];

// Discs wrap two at a time, so that none is left on a line of its own.
const pairsOf = discs =>
  discs.flatMap((_, index) =>
    index % 2 ? [] : [discs.slice(index, index + 2)],
  );

/** The ways to reach a stand. Without `ways` they are only shown, as in a preview. */
export default function Actions({stand, ways}) {
  const {t} = useTranslation();
  const {exhibitorId} = useCurrentEvent();
  const declared = useAreas('standActions');

  if (ways && stand.id === exhibitorId) {
    return (
      <Button
        icon={PencilSquareIcon}
        label={t('stands.stand.edit')}
        onPress={ways.toEditor}
      />
    );
  }

  const usual = USUAL.map(({name, title, icon}) => [
    name,
    <ActionDisc
      key={name}
      icon={icon}
      label={t(title)}
      disabled={!ways}
      onPress={() => ways.toChat(stand.id)}
    />,
  ]);
  const brought = declared.map(({name, Action}) => [
    name,
    <Action key={name} stand={stand} />,
  ]);
  const discs = [...new Map([...usual, ...(ways ? brought : [])]).values()];
  return (
    <View style={[styles.row, styles.wrapping]}>
      {pairsOf(discs).map(pair => (
        <View
          key={pair[0].key}
          style={[
            styles.row,
            {flexGrow: pair.length, flexBasis: pair.length * DISC_WIDTH},
          ]}>
          {pair}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
