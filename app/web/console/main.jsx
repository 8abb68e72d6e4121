import {createRoot} from 'react-dom/client';
import Console from '../../src/screens/console';

createRoot(document.getElementById('root')).render(<Console />);
