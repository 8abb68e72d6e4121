import HeartIcon from 'react-native-heroicons/outline/HeartIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

export const NO_FILTERS = {category: null, staffed: false, saved: false};

/** The filters that are on or off, besides the category. */
export const SWITCHES = [
  {name: 'staffed', title: 'stands.hall.staffOnline', icon: UserGroupIcon},
  {name: 'saved', title: 'stands.saved.title', icon: HeartIcon},
];

export const isFiltered = filters => Object.values(filters).some(Boolean);
