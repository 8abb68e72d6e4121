import {createRoot} from 'react-dom/client';
import App from '../../App';
import VrNavigation from '../../src/screens/vr/VrNavigation';

createRoot(document.getElementById('root')).render(
  <App Screens={VrNavigation} />,
);
