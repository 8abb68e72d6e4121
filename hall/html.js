// The page's HTML, in its two forms.

const STYLE = `
html, body { margin: 0; height: 100%; overflow: hidden; background: #2C3D5B; }
canvas {
  position: fixed; width: 100%; height: 100%; cursor: grab; touch-action: pan-y;
  -webkit-user-select: none; user-select: none; -webkit-tap-highlight-color: transparent;
}
canvas.hall { touch-action: none; }
canvas:focus-visible { outline: 3px solid #FFD700; outline-offset: -3px; }`;

/** On a phone no server sends a policy, so the page brings its own: it may reach nothing. */
const OFFLINE_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'connect-src data: blob:',
].join('; ');

const html = ({head = '', models, script}) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${head}
<style>${STYLE}</style>
${models.map(([name, href]) => `<link data-model="${name}" href="${href}">`).join('\n')}
</head>
<body>
<canvas aria-busy="true"></canvas>
${script}
</body>
</html>
`;

/** `models` is `{name: bytes}`. */
export const webHtml = models =>
  html({
    models: Object.keys(models).map(name => [name, `${name}.glb`]),
    script: '<script src="hall.js"></script>',
  });

export const phoneHtml = (models, code) =>
  html({
    head: `<meta http-equiv="Content-Security-Policy" content="${OFFLINE_POLICY}">`,
    models: Object.entries(models).map(([name, bytes]) => [
      name,
      `data:model/gltf-binary;base64,${bytes.toString('base64')}`,
    ]),
    script: `<script>${code.replace(/<(?=\/script|!--)/gi, '\\x3C')}</script>`,
  });
