import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {inBatches} from '../../core/database.js';

export const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The bytes of a one-sheet workbook, written off the main thread so that chat goes on. */
export async function writeWorkbook({sheet, headings, rightToLeft}, rows) {
  const worker = new Worker(new URL('./workbookWorker.js', import.meta.url), {
    workerData: {sheet, headings, rightToLeft, rowCount: rows.length},
  });
  try {
    const [[bytes]] = await Promise.all([
      once(worker, 'message'),
      inBatches(rows, batch => worker.postMessage(batch), 1000),
    ]);
    return Buffer.from(bytes);
  } finally {
    await worker.terminate();
  }
}
