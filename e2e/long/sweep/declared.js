// The screens that the app and the console declare, read from their source: Node cannot import it.
import fs from 'node:fs';
import path from 'node:path';
import {nodesIn} from '../../../locales/testing/mentions.js';
import {isTest, sourcesIn} from '../../../scripts/lib/files.js';
import {APP} from '../../../scripts/lib/run.js';

const SCREENS = path.join(APP, 'src/screens');

function declaredIn(file) {
  const isConsole = file.startsWith(path.join(SCREENS, 'console'));
  return nodesIn(fs.readFileSync(file, 'utf8'))
    .filter(({type}) => type === 'ObjectExpression')
    .map(({properties}) =>
      Object.fromEntries(
        properties.map(({key, value}) => [key?.name, value?.value]),
      ),
    )
    .filter(fields => ['name', 'path', 'load'].every(key => key in fields))
    .map(screen => [
      isConsole ? `console/${screen.name}` : screen.name,
      {...screen, isConsole},
    ]);
}

export const DECLARED = new Map(
  sourcesIn(SCREENS)
    .filter(file => /\.jsx?$/.test(file) && !isTest(file))
    .flatMap(declaredIn),
);

/** Where a visit leads. Its `params` fill the declared path, and the rest become the query. */
export function addressOf({screen, params = {}, outsideEvent}, eventId) {
  const {path: pattern, isConsole, inEvent} = DECLARED.get(screen);
  const rest = new URLSearchParams(params);
  const filled = pattern.replace(/:(\w+)\??/g, (_match, name) => {
    rest.delete(name);
    return params[name] ?? '';
  });
  const parts = [
    isConsole && 'console',
    (isConsole ? inEvent : !outsideEvent) && `events/${eventId}`,
    filled.replace(/\/$/, ''),
  ];
  return `/${parts.filter(Boolean).join('/')}${rest.size ? `?${rest}` : ''}`;
}
