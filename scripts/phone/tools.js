import {execFile} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {after} from 'node:test';
import {promisify} from 'node:util';
import nativeConfig from '../../app/react-native.config.js';
import {APP, tool} from '../lib/run.js';

export const PLATFORMS = ['ios', 'android'];

/** The libraries that `react-native.config.js` keeps off a platform. */
export const unlinkedOn = platform =>
  Object.entries(nativeConfig.dependencies)
    .filter(([, {platforms}]) => platforms[platform] === null)
    .map(([name]) => name);

export const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'exhibition-'));
after(() => fs.rmSync(scratch, {recursive: true}));

/** Runs a program in `app/` and gives what it printed. */
export async function inApp(program, args) {
  const {stdout} = await promisify(execFile)(program, args, {
    cwd: APP,
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    maxBuffer: Infinity,
  });
  return stdout;
}

export const runTool = (script, ...args) =>
  inApp(process.execPath, [tool(script), ...args]);
