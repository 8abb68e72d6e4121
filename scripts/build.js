import {installIfMissing} from './lib/install.js';
import {buildWeb} from './lib/web.js';

// As `prepare` this is itself the last step of an install.
if (process.env.npm_lifecycle_event !== 'prepare') {
  installIfMissing();
}
buildWeb();
