import {Component, Suspense, lazy, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import EmptyState from '../components/ui/EmptyState';
import Screen from '../components/ui/Screen';
import {restartApp} from '../platform/direction';
import Waiting from './Waiting';

function Broken() {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={ExclamationTriangleIcon}
        title={t('common.screenFailed')}
        hint={t('common.screenFailedHint')}
        // A browser remembers a failed import until the page loads again.
        action={{label: t('common.retry'), onPress: restartApp}}
      />
    </Screen>
  );
}

class Boundary extends Component {
  state = {failed: false};

  static getDerivedStateFromError = () => ({failed: true});

  render() {
    return this.state.failed ? <Broken /> : this.props.children;
  }
}

const screens = new Map();
const loaded = new Map();

/** Fetches a screen's code. Once it is here, the screen opens without React's pause for a fallback. */
export async function preloadScreen(load) {
  loaded.set(load, (await load()).default);
}

/** The component for `load`, an `import()`. If it fails, the rest of the app goes on. */
export function lazyScreen(load) {
  if (!screens.has(load)) {
    const Lazy = lazy(load);
    screens.set(load, function LazyScreen(props) {
      // Chosen once, since changing the component would reset the screen.
      const [Content] = useState(() => loaded.get(load) ?? Lazy);
      return (
        <Boundary>
          <Suspense fallback={<Waiting />}>
            <Content {...props} />
          </Suspense>
        </Boundary>
      );
    });
  }
  return screens.get(load);
}
