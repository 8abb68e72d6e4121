import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useWide from '../../hooks/useWide';
import {colors, radii, shadows, sizes, space} from '../../theme';
import Badge from './Badge';
import BrandMark from './BrandMark';
import Tappable from './Tappable';
import Text from './Text';

export default function TabBar({state, descriptors, navigation, insets}) {
  const isRail = useWide();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function open(route, isSelected) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      options={descriptors[route.key].options}
      isRail={isRail}
      isSelected={index === state.index}
      onPress={() => open(route, index === state.index)}
    />
  ));

  return isRail ? (
    <View
      key="rail"
      role="navigation"
      style={[styles.rail, {paddingTop: insets.top + space.xxl}]}>
      <BrandMark size={36} />
      <View role="tablist" aria-orientation="vertical" style={styles.railTabs}>
        {tabs}
      </View>
    </View>
  ) : (
    <View
      key="bar"
      role="navigation"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.dock, {paddingBottom: Math.max(insets.bottom, space.md)}]}>
      <View role="tablist" style={styles.capsule}>
        {tabs}
      </View>
    </View>
  );
}

function Tab({options, isRail, isSelected, onPress}) {
  const {t} = useTranslation();
  const {title: label, tabBarIcon, tabBarBadge: number} = options;
  const isOnNavy = isRail !== isSelected;
  const ink = isOnNavy ? 'onPrimary' : 'primary';
  return (
    <Tappable
      role="tab"
      aria-selected={isSelected}
      label={number ? t('common.ui.withNew', {label, number}) : label}
      onNavy={isOnNavy}
      onPress={onPress}
      style={[
        styles.tab,
        isRail ? styles.railTab : styles.barTab,
        isSelected && (isRail ? styles.selectedInRail : styles.selected),
      ]}>
      <View aria-hidden>
        {tabBarIcon({
          focused: isSelected,
          color: colors[ink],
          size: sizes.icon,
        })}
        <View style={styles.badge}>
          <Badge count={number} />
        </View>
      </View>
      <Text
        centered
        variant={isRail ? 'caption' : 'tag'}
        weight={isSelected ? 700 : 600}
        color={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    bottom: 0,
    start: 0,
    end: 0,
    alignItems: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  capsule: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.neutral,
    ...shadows.raised,
  },
  rail: {
    alignItems: 'center',
    gap: space.xxxl,
    width: 120,
    paddingHorizontal: space.sm,
    backgroundColor: colors.primaryDark,
  },
  railTabs: {alignSelf: 'stretch', gap: space.sm},
  tab: {alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 56},
  // A long label takes room from the short ones before it is cut.
  barTab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
  },
  railTab: {gap: space.xs, paddingVertical: space.md, borderRadius: radii.card},
  selected: {backgroundColor: colors.primary},
  selectedInRail: {backgroundColor: colors.tint},
  badge: {
    position: 'absolute',
    top: -6,
    start: 14,
    width: 40,
    alignItems: 'flex-start',
  },
});
