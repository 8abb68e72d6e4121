import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import AppFrame from './src/components/ui/AppFrame';
import useRestartPrompt from './src/hooks/useRestartPrompt';
import Navigation from './src/navigation/Navigation';
import {startLanguage} from './src/services/language';
import {store} from './src/store';
import {startStore} from './src/store/start';

/** Gives the options for `startStore`. The bundlers drop the stand-ins from release builds. */
async function prepare() {
  await startLanguage();
  if (__DEV__ && process.env.EXPO_PUBLIC_STAND_INS === 'on') {
    (await import('./src/services/standIns')).installStandIns();
    return {probe: false};
  }
  return {probe: true};
}

function Running({probe, Screens}) {
  useRestartPrompt();
  useEffect(() => startStore({probe}), [probe]);
  return <Screens />;
}

/** The VR client passes `Screens` of its own. */
export default function App({Screens = Navigation}) {
  const [options, setOptions] = useState();
  useEffect(() => {
    prepare().then(setOptions);
  }, []);

  return (
    Boolean(options) && (
      <Provider store={store}>
        <AppFrame>
          <Running {...options} Screens={Screens} />
        </AppFrame>
      </Provider>
    )
  );
}
