import {StyleSheet, View} from 'react-native';
import Avatar from '../../../components/ui/Avatar';
import Text from '../../../components/ui/Text';
import Texture from '../../../components/ui/Texture';
import useFileSource from '../../../hooks/useFileSource';
import {colors, radii, shadows, space} from '../../../theme';

const PHOTO = 84;
const RING = 4;

/** A business card: its photo across a navy band, then the name, with `children` below. */
export default function CardFace({card, children}) {
  const photo = useFileSource(card.photoUrl);
  return (
    <View style={styles.card}>
      <View style={styles.band}>
        <Texture />
      </View>
      <View style={styles.ring}>
        <Avatar
          name={card.name}
          uri={photo?.uri}
          size={PHOTO}
          color={colors.raised}
        />
      </View>
      <View style={styles.body}>
        <View>
          <Text
            userText
            centered
            selectable
            heading={2}
            variant="title"
            weight={600}>
            {card.name}
          </Text>
          {Boolean(card.title) && (
            <Text userText centered color="muted">
              {card.title}
            </Text>
          )}
          {Boolean(card.company) && (
            <Text
              userText
              centered
              variant="label"
              weight={600}
              color="primary">
              {card.company}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  band: {
    height: 64,
    overflow: 'hidden',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
  ring: {
    alignSelf: 'center',
    marginTop: -(PHOTO / 2 + RING),
    padding: RING,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  body: {gap: space.lg, padding: space.lg, paddingTop: space.xs},
});
