import {MINUTE} from '@exhibition/rules/time';
import {saveFile} from '../platform/saveFile';
import {http} from './http';

const NOT_IN_FILE_NAMES = /[\\/:*?"<>|%]/g;

/** Fetches an export and hands it over as `name`: a download in a browser, else the share sheet. */
export async function download({url, params, name}) {
  const {data, headers} = await http({
    url,
    params,
    responseType: 'arraybuffer',
    timeout: 2 * MINUTE,
  });
  await saveFile({
    name: name.replace(NOT_IN_FILE_NAMES, '-'),
    type: headers['content-type'].split(';')[0],
    bytes: data,
  });
}
