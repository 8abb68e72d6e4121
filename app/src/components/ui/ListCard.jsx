import {StyleSheet, View} from 'react-native';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';
import {colors, radii, shadows, space} from '../../theme';
import Avatar from './Avatar';
import Button from './Button';
import Icon from './Icon';
import Mosaic from './Mosaic';
import Tag from './Tag';
import Tappable from './Tappable';
import Text from './Text';

export default function ListCard({
  title,
  logo,
  tags = [],
  end,
  highlight,
  pictures = [],
  morePictures,
  cover,
  description,
  action,
  onPress,
  style,
}) {
  return (
    <View style={[styles.item, style]}>
      {/* The target lies under the content, so that the action is not a button inside a button. */}
      <Tappable label={title} onPress={onPress} style={styles.target} />
      <View style={styles.identity}>
        <Avatar name={title} uri={logo} />
        <View style={styles.names}>
          <View style={styles.titleRow}>
            <Text
              userText
              variant="subheading"
              weight={700}
              numberOfLines={2}
              style={styles.title}>
              {title}
            </Text>
            {end}
          </View>
          <View style={styles.tags}>
            {tags.map(tag => (
              <Tag key={tag.label} {...tag} />
            ))}
          </View>
        </View>
      </View>
      <View style={styles.card}>
        {Boolean(pictures.length > 0 || cover) && (
          <View style={styles.pictures}>
            {pictures.length > 0 ? (
              <Mosaic pictures={pictures} more={morePictures} />
            ) : (
              cover
            )}
          </View>
        )}
        {Boolean(highlight) && (
          <View style={styles.highlight}>
            <View style={styles.spark}>
              <Icon icon={SparklesIcon} size={14} color={colors.text} />
            </View>
            <Text
              userText
              variant="pill"
              color="primary"
              numberOfLines={1}
              style={styles.grow}>
              {highlight}
            </Text>
          </View>
        )}
        <View style={styles.foot}>
          <View style={styles.description}>
            <Text
              userText
              variant="pill"
              weight={400}
              color="paragraph"
              numberOfLines={2}>
              {description}
            </Text>
          </View>
          {action && <Button compact {...action} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {flexGrow: 1, gap: space.md},
  target: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    start: -6,
    end: -6,
    borderRadius: radii.sheet,
  },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    pointerEvents: 'none',
  },
  names: {flex: 1, gap: space.xs},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  title: {flexGrow: 1, flexShrink: 1, flexBasis: 160, minWidth: 0},
  grow: {flex: 1},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  card: {
    flexGrow: 1,
    gap: space.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    pointerEvents: 'box-none',
    ...shadows.card,
  },
  pictures: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.md,
    pointerEvents: 'none',
  },
  highlight: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'none',
  },
  spark: {
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  description: {flex: 1, pointerEvents: 'none'},
});
