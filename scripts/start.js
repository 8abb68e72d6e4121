import {installIfMissing} from './lib/install.js';
import {buildWebIfStale} from './lib/web.js';

installIfMissing();
buildWebIfStale();

// The server runs in this very process, so signals need no passing on.
process.argv.splice(2, 0, 'serve');
await import('../server/cli.js');
