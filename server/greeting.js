import {SAMPLE_ADDRESSES} from './features/sample/service.js';

// `npm start` runs in a checkout, where the command is not on the path.
const command =
  process.env.npm_lifecycle_event === 'start'
    ? 'node server/cli.js'
    : 'exhibition';

function newSampleLines({name, company, signIns}) {
  const width = Math.max(...signIns.map(({email}) => email.length));
  return [
    `The sample show "${name}" is live. These passwords are shown only once, and each is replaced at its first sign-in:`,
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

const isLoopback = host => /^(localhost|127\.[\d.]+|\[?::1\]?)$/.test(host);

const isReachable = host =>
  !isLoopback(host) && !['0.0.0.0', '::'].includes(host);

/** Media does not pass through the reverse proxy, so a public server needs addresses for it. */
const mediaLines = ({publicUrl, mediaHost, mediaPublicIp}) =>
  !isLoopback(new URL(publicUrl).hostname) &&
  (isLoopback(mediaHost) || !isReachable(mediaPublicIp)) && [
    `Calls and RTMP cannot be reached from other machines: MEDIA_HOST is ${mediaHost} and MEDIA_PUBLIC_IP is ${mediaPublicIp}.`,
    "Set MEDIA_HOST=0.0.0.0, and MEDIA_PUBLIC_IP to this machine's public address.",
  ];

/** What an operator reads when the server is up. */
export function greeting({config, newSample, oldSample}) {
  const {publicUrl} = config;
  const sample = newSample
    ? newSampleLines(newSample)
    : oldSample && oldSampleLines(oldSample);
  const paragraphs = [
    [
      `Exhibition is running at ${publicUrl}`,
      `Organisers' console:     ${publicUrl}/console`,
    ],
    mediaLines(config),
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
