import {useNavigation} from '@react-navigation/native';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ArrowsRightLeftIcon from 'react-native-heroicons/outline/ArrowsRightLeftIcon';
import Bars3Icon from 'react-native-heroicons/outline/Bars3Icon';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import useAreas from '../hooks/useAreas';
import useCurrentEvent from '../hooks/useCurrentEvent';
import {colors, radii, space} from '../theme';
import IconButton from './ui/IconButton';
import IconDisc from './ui/IconDisc';
import Sheet from './ui/Sheet';
import Tappable from './ui/Tappable';
import Text from './ui/Text';

const OWN_ENTRIES = [
  {title: 'accounts.settings.title', icon: Cog6ToothIcon, screen: 'Settings'},
  {title: 'events.switch', icon: ArrowsRightLeftIcon, screen: 'EventPicker'},
];

/** The header's menu button, with the areas' entries for the person's role. */
function HeaderMenu() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const current = useCurrentEvent();
  const [isOpen, setOpen] = useState(false);
  const entries = [...useAreas('menu'), ...OWN_ENTRIES].filter(
    ({roles}) => !roles || roles.includes(current.role),
  );

  function go({screen, params}) {
    setOpen(false);
    navigation.navigate(screen, params?.(current));
  }

  return (
    <>
      <IconButton
        variant="onNavy"
        icon={Bars3Icon}
        label={t('events.menu')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        title={t('events.menu')}>
        {entries.map(entry => (
          <Tappable
            key={entry.title}
            label={t(entry.title)}
            onPress={() => go(entry)}
            style={styles.entry}>
            <IconDisc icon={entry.icon} tone="brand" size={40} />
            <Text variant="rowTitle" style={styles.title}>
              {t(entry.title)}
            </Text>
          </Tappable>
        ))}
      </Sheet>
    </>
  );
}

// A tab's header is drawn again at each key press in its search.
export default memo(HeaderMenu);

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
  title: {flex: 1},
});
