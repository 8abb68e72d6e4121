import {StyleSheet, View} from 'react-native';
import {dotted} from '@exhibition/rules/formats';
import Avatar from '../../../components/ui/Avatar';
import Text from '../../../components/ui/Text';
import useFileSource from '../../../hooks/useFileSource';
import {space} from '../../../theme';

const roleLine = ({title, company}) => dotted([title, company]);

/** A photo beside a name, title and company. `children` go under them and `end` beside them. */
export default function Person({card, size = 50, end, children}) {
  const photo = useFileSource(card.photoUrl, 'thumb');
  const role = roleLine(card);
  return (
    <View style={styles.row}>
      <Avatar name={card.name} uri={photo?.uri} size={size} />
      <View style={styles.words}>
        <Text userText variant="rowTitle" numberOfLines={2}>
          {card.name}
        </Text>
        {Boolean(role) && (
          <Text userText color="muted" numberOfLines={2}>
            {role}
          </Text>
        )}
        {children}
      </View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1, alignItems: 'flex-start', gap: 2},
});
