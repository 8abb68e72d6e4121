import {Component, useEffect, useState} from 'react';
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

/** Fetches a screen's code, and gives its component. */
export async function preloadScreen(load) {
  loaded.set(load, (await load()).default);
  return loaded.get(load);
}

/**
 * The component for `load`, an `import()`. If it fails, the rest of the app goes on. React's
 * own `lazy` would hold a screen back for 300 ms once it has shown the fallback.
 */
export function lazyScreen(load) {
  if (!screens.has(load)) {
    screens.set(load, function LazyScreen(props) {
      const [Content, setContent] = useState(() => loaded.get(load));
      useEffect(() => {
        preloadScreen(load)
          .catch(() => Broken)
          .then(arrived => setContent(() => arrived));
      }, []);
      return (
        <Boundary>{Content ? <Content {...props} /> : <Waiting />}</Boundary>
      );
    });
  }
  return screens.get(load);
}
