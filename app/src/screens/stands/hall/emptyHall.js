import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';

/** The props of `EmptyState` for a hall without stands. */
export const emptyHall = t => ({
  icon: BuildingStorefrontIcon,
  title: t('stands.hall.empty'),
  hint: t('stands.hall.emptyHint'),
});
