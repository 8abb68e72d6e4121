import {parentPort, workerData} from 'node:worker_threads';
import {Refusal} from '@exhibition/rules/errors';
import {readInviteeFile} from './inviteeFile.js';

const {buffer, byteOffset, byteLength} = workerData.bytes;

try {
  const bytes = Buffer.from(buffer, byteOffset, byteLength);
  parentPort.postMessage({
    result: await readInviteeFile(bytes, workerData.options),
  });
} catch (error) {
  if (!(error instanceof Refusal)) {
    throw error;
  }
  parentPort.postMessage({refusal: {code: error.code, details: error.details}});
}
