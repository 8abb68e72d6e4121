import {
  DefaultTheme,
  NavigationContainer,
  getPathFromState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '@exhibition/rules/formats';
import useDirection from '../hooks/useDirection';
import {colors} from '../theme';
import Background from './Background';
import {lazyScreen} from './lazyScreen';
import {TABS, linkingOptions} from './links';
import {navigationRef} from './navigationRef';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
  },
};

/** One headerless stack with the screens of `map`. `onMove` gets each path that it shows. */
export default function Stage({map, initialState, eventName, onMove}) {
  const {t} = useTranslation();
  const linking = useMemo(() => linkingOptions(map), [map]);
  const {initialRouteName} = map.config;
  const isInEvent = initialRouteName === TABS;

  const report = () =>
    onMove(getPathFromState(navigationRef.getRootState(), map.config));

  const formatter = options =>
    dotted([options?.title, eventName ?? t('common.ui.productName')]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={useDirection()}
      linking={linking}
      initialState={initialState ?? {routes: [{name: initialRouteName}]}}
      documentTitle={{formatter}}
      onReady={report}
      onStateChange={report}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{headerShown: false}}>
        {isInEvent && <Stack.Screen name={TABS} component={Tabs} />}
        {map.screens.map(({name, title, load, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={lazyScreen(load)}
            options={{title: t(title), ...options}}
          />
        ))}
      </Stack.Navigator>
      {isInEvent && <Background screens={map.screens} />}
    </NavigationContainer>
  );
}
