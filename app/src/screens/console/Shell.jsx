import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Bars3Icon from 'react-native-heroicons/outline/Bars3Icon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import OfflineStrip from '../../components/OfflineStrip';
import IconButton from '../../components/ui/IconButton';
import Text from '../../components/ui/Text';
import useWide from '../../hooks/useWide';
import {colors, space} from '../../theme';
import Drafts from './parts/Drafts';
import SideBar from './SideBar';
import useOrganisedEvents from './useOrganisedEvents';

/** The frame around every page: a side bar at a desk, and a menu in its place on a phone. */
export default function Shell({state, children}) {
  const {t} = useTranslation('console');
  const wide = useWide();
  const route = state.routes[state.index];
  const {events} = useOrganisedEvents();
  const event = events.find(({id}) => id === route.params?.eventId);
  // The menu belongs to the page on which it was opened, so going back closes it too.
  const [menuRoute, setMenuRoute] = useState();
  const hasMenu = !wide && menuRoute === route.key;
  const closeMenu = () => setMenuRoute(undefined);

  return (
    <View style={[styles.fill, wide && styles.beside]}>
      {!wide && (
        <View role="banner" style={styles.bar}>
          <IconButton
            variant="onNavy"
            icon={hasMenu ? XMarkIcon : Bars3Icon}
            label={t(hasMenu ? 'common.closeMenu' : 'common.menu')}
            onPress={hasMenu ? closeMenu : () => setMenuRoute(route.key)}
          />
          <Text
            userText
            variant="rowTitle"
            color="onPrimary"
            numberOfLines={1}
            style={styles.fill}>
            {event?.name ?? t('common.console')}
          </Text>
        </View>
      )}
      {(wide || hasMenu) && (
        <View style={wide ? styles.side : styles.fill}>
          <SideBar current={route.name} event={event} onFollow={closeMenu} />
        </View>
      )}
      <View style={[styles.fill, hasMenu && styles.hidden]}>
        <OfflineStrip message={t('common.offline')} />
        <Drafts>{children}</Drafts>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  beside: {flexDirection: 'row'},
  side: {width: 256},
  hidden: {display: 'none'},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    backgroundColor: colors.primary,
  },
});
