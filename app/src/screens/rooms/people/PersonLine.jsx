import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ArrowsRightLeftIcon from 'react-native-heroicons/outline/ArrowsRightLeftIcon';
import {dotted} from '@exhibition/rules/formats';
import Avatar from '../../../components/ui/Avatar';
import IconButton from '../../../components/ui/IconButton';
import Pills from '../../../components/ui/Pills';
import RowText from '../../../components/ui/RowText';
import {sizes, space} from '../../../theme';

/** With `places`, the person can be moved to any of them. */
export default function PersonLine({person, isSelf, places, onMove}) {
  const {t} = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const {userId, name, isHost, muted, breakout} = person;
  const label = t('rooms.breakout.move', {name});
  const facts = [
    isSelf && t('rooms.you'),
    isHost && t('rooms.people.host'),
    muted && t('rooms.muted'),
  ];
  return (
    <>
      <View style={styles.line}>
        <Avatar name={name} size={40} />
        <RowText label={name} description={dotted(facts)} />
        {places && (
          <IconButton
            variant="tonal"
            icon={ArrowsRightLeftIcon}
            label={label}
            aria-expanded={isChoosing}
            onPress={() => setChoosing(!isChoosing)}
          />
        )}
      </View>
      {places && isChoosing && (
        <Pills
          label={label}
          options={places}
          value={breakout}
          onChange={to => onMove(userId, to)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
  },
});
