import {once} from 'node:events';
import {parentPort, workerData} from 'node:worker_threads';
import writeExcelFile from 'write-excel-file/node';

const COLUMN_WIDTH = 24;

const {sheet, headings, rightToLeft, rowCount} = workerData;

const rows = [];
parentPort.on('message', batch => rows.push(...batch));
while (rows.length < rowCount) {
  await once(parentPort, 'message');
}

// Every cell is typed as text or a number, so none can be taken for a formula.
const cells = [
  headings.map(value => ({value, fontWeight: 'bold'})),
  ...rows.map(row => row.map(cell => (cell === '' ? null : cell))),
];
const options = {
  sheet,
  rightToLeft,
  stickyRowsCount: 1,
  columns: headings.map(() => ({width: COLUMN_WIDTH})),
};
parentPort.postMessage(await writeExcelFile(cells, options).toBuffer());
