import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import TabBar from '../components/ui/TabBar';
import useTabBarPosition from '../hooks/useTabBarPosition';
import {tabs} from './areas';
import {lazyScreen} from './lazyScreen';

const Tab = createBottomTabNavigator();

const renderBar = props => <TabBar {...props} />;

const renderIcon =
  ({icon, selectedIcon}) =>
  ({focused, color, size}) => {
    const Icon = focused ? selectedIcon : icon;
    return <Icon color={color} size={size} />;
  };

const selectBadges = state => tabs.map(tab => tab.selectBadge?.(state));

export default function Tabs() {
  const {t} = useTranslation();
  const badges = useSelector(selectBadges, shallowEqual);
  const tabBarPosition = useTabBarPosition();
  return (
    <Tab.Navigator
      tabBar={renderBar}
      // A browser's back button retraces every step; Android's returns to the hall.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{headerShown: false, tabBarPosition}}>
      {tabs.map((tab, index) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={lazyScreen(tab.load)}
          options={{
            title: t(tab.title),
            tabBarIcon: renderIcon(tab),
            tabBarBadge: badges[index],
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
