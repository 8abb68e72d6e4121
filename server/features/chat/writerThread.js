// Commits messages off the main thread, so that waiting for the disk holds up no socket.
import {parentPort, workerData} from 'node:worker_threads';
import {openDatabase} from '../../core/database.js';
import {storeMessages} from './store.js';

// The main thread's own pool reports a lost database.
const db = openDatabase(workerData, {warn() {}});

parentPort.on('message', async drafts => {
  if (!drafts) {
    await db.destroy();
    parentPort.close();
    return;
  }
  try {
    const outcomes = await db
      .transaction()
      .execute(trx => storeMessages(trx, drafts));
    parentPort.postMessage({outcomes});
  } catch (error) {
    parentPort.postMessage({failure: error.message});
  }
});
