import {SAMPLE_ADDRESSES} from './features/sample/service.js';

// `npm start` runs in a checkout, where the command is not on the path.
const command =
  process.env.npm_lifecycle_event === 'start'
    ? 'node server/cli.js'
    : 'exhibition';

function newSampleLines({name, company, signIns}) {
  const width = Math.max(...signIns.map(({email}) => email.length));
  return [
    `The sample show "${name}" is live. These passwords are shown only once:`,
    ...signIns.map(
      ({role, email, password}) =>
        `  ${role.padEnd(9)}  ${email.padEnd(width)}  ${password}`,
    ),
    `The exhibitor works at the stand of ${company}.`,
  ];
}

const oldSampleLines = ({name}) => [
  `The sample show "${name}" is here for ${Object.values(SAMPLE_ADDRESSES).join(', ')}.`,
  'A server admin can give them new passwords, or remove the show, in the console.',
];

/** What an operator reads when the server is up. */
export function greeting({publicUrl, newSample, oldSample}) {
  const sample = newSample
    ? newSampleLines(newSample)
    : oldSample && oldSampleLines(oldSample);
  const paragraphs = [
    [
      `Exhibition is running at ${publicUrl}`,
      `Organisers' console:     ${publicUrl}/console`,
    ],
    sample,
    [
      'To create your own events, make yourself a server admin:',
      `  ${command} admin you@example.com`,
    ],
  ];
  return `\n${paragraphs
    .filter(Boolean)
    .map(lines => lines.join('\n'))
    .join('\n\n')}\n`;
}
