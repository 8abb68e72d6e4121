import {installIfMissing} from './lib/install.js';
import {stopWithNpm} from './lib/run.js';
import {buildWebIfStale} from './lib/web.js';

stopWithNpm();
installIfMissing();
buildWebIfStale();

// The server runs in this very process, and handles its own signals.
process.argv.splice(2, 0, 'serve');
await import('../server/cli.js');
