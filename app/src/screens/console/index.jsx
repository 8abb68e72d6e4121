import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import AppFrame from '../../components/ui/AppFrame';
import {startLanguage} from '../../services/language';
import {store} from '../../store';
import '../../store/consoleAccess';
import {startStore} from '../../store/start';
import ConsoleNavigation from './ConsoleNavigation';

export default function Console() {
  const [hasLanguage, setHasLanguage] = useState(false);

  useEffect(() => {
    startLanguage(['app', 'console']).then(() => setHasLanguage(true));
  }, []);
  useEffect(() => (hasLanguage ? startStore() : undefined), [hasLanguage]);

  return (
    hasLanguage && (
      <Provider store={store}>
        <AppFrame>
          <ConsoleNavigation />
        </AppFrame>
      </Provider>
    )
  );
}
