import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LANGUAGE_NAMES} from '@exhibition/rules/languages';
import {colors, radii, space} from '../theme';
import Banner from './ui/Banner';
import Button from './ui/Button';
import Sheet from './ui/Sheet';
import Text from './ui/Text';

/**
 * The `conflicts` of a `SharedForm`: a warning that opens both values of each field.
 * `labelOf(field)` names a field, and `show(field, value)` may give other words or a node for a value.
 */
export default function Conflicts({conflicts, settle, labelOf, show}) {
  const {t} = useTranslation('app');
  if (conflicts.length === 0) {
    return null;
  }

  function renderSide(path, field, value, side) {
    const isEmpty = (value ?? '') === '';
    const shown = isEmpty
      ? t('common.conflict.empty')
      : (show?.(field, value) ?? value);
    return (
      <View style={styles.side}>
        <Text variant="pill" color="muted">
          {t(`common.conflict.${side}.title`)}
        </Text>
        <View style={styles.value}>
          {typeof shown === 'string' ? (
            <Text userText selectable color={isEmpty ? 'muted' : 'text'}>
              {shown}
            </Text>
          ) : (
            shown
          )}
        </View>
        <Button
          compact
          variant="secondary"
          label={t(`common.conflict.${side}.choose`)}
          onPress={() => settle(path, value)}
        />
      </View>
    );
  }

  return (
    <Comparison>
      {conflicts.map(({path, mine, theirs}) => {
        // `description`, or `translations.de.description`
        const [field, language] = path.split('.').reverse();
        const name =
          labelOf(field) + (language ? ` (${LANGUAGE_NAMES[language]})` : '');
        return (
          <View
            key={path}
            role="group"
            aria-label={name}
            style={styles.conflict}>
            <Text heading={3} variant="rowTitle">
              {name}
            </Text>
            <View style={styles.sides}>
              {renderSide(path, field, mine, 'mine')}
              {renderSide(path, field, theirs, 'theirs')}
            </View>
          </View>
        );
      })}
    </Comparison>
  );
}

// It opens only when asked, since the person may be in the middle of a sentence.
function Comparison({children}) {
  const {t} = useTranslation('app');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Banner
        tone="warning"
        message={t('common.conflict.warning')}
        action={{
          label: t('common.conflict.compare'),
          onPress: () => setOpen(true),
        }}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        title={t('common.conflict.title')}>
        {children}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  conflict: {gap: space.sm},
  sides: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  side: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
  value: {flexGrow: 1},
});
