import {
  NavigationContainer,
  getStateFromPath,
  useIsFocused,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dismissQuestion} from '../../components/ui/confirm';
import useDirection from '../../hooks/useDirection';
import useSession from '../../hooks/useSession';
import {lazyScreen} from '../../navigation/lazyScreen';
import Waiting from '../../navigation/Waiting';
import {session} from '../../services/session';
import {
  newPasswordScreens,
  passwordScreen,
  signedOutScreens,
} from '../accounts/screens';
import EventGate from './EventGate';
import {PAGES, fromApp, isOpenTo} from './pages';
import Shell from './Shell';

const ROOT = '/console';
const Stack = createNativeStackNavigator();

/** The first screen of a stage is its home. */
function screensOf(status, isAdmin) {
  return {
    signedOut: signedOutScreens.map(fromApp),
    mustChangePassword: newPasswordScreens.map(fromApp),
    signedIn: [...PAGES.filter(isOpenTo({isAdmin})), fromApp(passwordScreen)],
  }[status];
}

const pathOf = ({path, inEvent}) =>
  inEvent ? `events/:eventId/${path}` : path;

const linkingOf = screens => ({
  prefixes: [],
  config: {
    path: ROOT,
    screens: Object.fromEntries(
      screens.map(screen => [screen.name, pathOf(screen)]),
    ),
  },
});

/** The stack is only the browser's history: pages that were left are not kept alive. */
function Visit({screen, ...props}) {
  const Component = lazyScreen(screen.load);
  if (!useIsFocused()) {
    return null;
  }
  return screen.inEvent ? (
    <EventGate eventId={props.route.params.eventId} page={Component} />
  ) : (
    <Component {...props} />
  );
}

const inShell = props => <Shell {...props} />;

function Stage({status, isAdmin, wantedPath}) {
  const {t} = useTranslation('console');
  const direction = useDirection();
  const screens = useMemo(() => screensOf(status, isAdmin), [status, isAdmin]);
  const linking = useMemo(() => linkingOf(screens), [screens]);
  const [initialState] = useState(
    () =>
      getStateFromPath(wantedPath, linking.config) ?? {
        routes: [{name: screens[0].name}],
      },
  );

  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      direction={direction}
      documentTitle={{
        formatter: options =>
          t('common.documentTitle', {page: options?.title ?? ''}),
      }}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        layout={status === 'signedIn' ? inShell : undefined}>
        {screens.map(screen => (
          <Stack.Screen
            key={screen.name}
            name={screen.name}
            options={{title: t(screen.title)}}>
            {props => <Visit screen={screen} {...props} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const currentPath = () => window.location.pathname + window.location.search;

export default function ConsoleNavigation() {
  const {status, user} = useSession();
  // Signing in leads on to the page that was asked for, or to the one where the session ran out.
  const [wantedPath, setWantedPath] = useState(currentPath);
  useEffect(
    () =>
      session.onEnd(({chosen}) => {
        dismissQuestion();
        setWantedPath(chosen ? ROOT : currentPath());
      }),
    [],
  );

  return status === 'starting' ? (
    <Waiting />
  ) : (
    <Stage
      key={`${status} ${user?.id}`}
      status={status}
      isAdmin={user?.isAdmin}
      wantedPath={wantedPath}
    />
  );
}
