import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ArrowDownIcon from 'react-native-heroicons/outline/ArrowDownIcon';
import ArrowUpIcon from 'react-native-heroicons/outline/ArrowUpIcon';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import LanguageIcon from 'react-native-heroicons/outline/LanguageIcon';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import IconButton from '../../../components/ui/IconButton';
import IconDisc from '../../../components/ui/IconDisc';
import Picture from '../../../components/ui/Picture';
import Tag from '../../../components/ui/Tag';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useFileSize from '../../../hooks/useFileSize';
import useFileSource from '../../../hooks/useFileSource';
import useTime from '../../../hooks/useTime';
import {colors, radii, shadows, space} from '../../../theme';

function Row({item, name, picture, tags, onOpen, children}) {
  const {t} = useTranslation();
  const {languages} = useCurrentEvent().event;
  const untranslated = languages
    .slice(1)
    .filter(tag => !item.translations[tag]);
  return (
    <View role="listitem" style={styles.row}>
      <Tappable
        label={t('stands.editor.editItem', {name})}
        onPress={onOpen}
        style={styles.main}>
        {picture}
        <View style={styles.words}>
          <Text userText variant="label" weight={600} numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.tags}>
            {tags}
            {untranslated.length > 0 && (
              <Tag
                tone="warning"
                icon={LanguageIcon}
                label={t('common.translate.missing', {
                  language: untranslated
                    .map(tag => LANGUAGE_NAMES[tag])
                    .join(', '),
                })}
              />
            )}
          </View>
        </View>
      </Tappable>
      {children}
    </View>
  );
}

// At the end of the list it is dimmed and not disabled, which would drop the keyboard's focus.
const MoveButton = ({onPress, ...props}) => (
  <IconButton
    {...props}
    onPress={() => onPress && onPress()}
    style={!onPress && styles.dimmed}
  />
);

export function ProductRow({item, onOpen, onUp, onDown}) {
  const {t} = useTranslation();
  const {formatDate} = useTime();
  const source = useFileSource(item.imageUrl, 'thumb');
  const {name, isNew, launchDate} = item;
  const tags = (
    <>
      {isNew && <Tag tone="accent" label={t('stands.editor.products.new')} />}
      {launchDate && <Tag label={formatDate(launchDate)} />}
    </>
  );
  return (
    <Row
      {...{item, name, tags, onOpen}}
      picture={<Picture uri={source?.uri} style={styles.picture} />}>
      <MoveButton
        icon={ArrowUpIcon}
        label={t('stands.editor.products.up', {name})}
        onPress={onUp}
      />
      <MoveButton
        icon={ArrowDownIcon}
        label={t('stands.editor.products.down', {name})}
        onPress={onDown}
      />
    </Row>
  );
}

export function DocumentRow({item, onOpen}) {
  const fileSize = useFileSize();
  return (
    <Row
      item={item}
      name={item.title}
      picture={<IconDisc icon={DocumentTextIcon} tone="danger" size={48} />}
      tags={<Tag label={fileSize(item.sizeBytes)} />}
      onOpen={onOpen}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.xs,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.row,
  },
  picture: {width: 56, height: 56, borderRadius: radii.input},
  words: {flex: 1, gap: space.xs},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  dimmed: {opacity: 0.3},
});
