const fs = require('node:fs/promises');
const path = require('node:path');
const {promisify} = require('node:util');
const zlib = require('node:zlib');
const {default: react} = require('@vitejs/plugin-react');
const {defineConfig, transformWithOxc} = require('vite');

const here = file => path.resolve(__dirname, file);
const outDir = path.resolve(process.env.WEB_DIR || here('../dist'));
const server = `http://127.0.0.1:${process.env.PORT || 3000}`;

const extensions = ['.web.jsx', '.web.js', '.jsx', '.mjs', '.js', '.json'];

const SHARED_PARTS =
  /src[\\/](components[\\/](ui[\\/]|TabHeader)|hooks[\\/])|react-native-heroicons/;

/** These libraries publish JSX in files named .js. */
const jsxInLibraries = {
  name: 'jsx-in-libraries',
  enforce: 'pre',
  transform: {
    filter: {id: /react-native-(toast-message|qrcode-svg)\/.*\.js$/},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

/** As on the real server, every address under /console or /vr is that client's page. */
const clientAddresses = {
  name: 'client-addresses',
  configureServer({middlewares}) {
    middlewares.use((request, response, next) => {
      const [, client] =
        /^\/(console|vr)(\/[^.?]*)?(\?|$)/.exec(request.url) ?? [];
      if (client) {
        request.url = `/${client}/index.html`;
      }
      next();
    });
  },
};

const COMPRESSORS = {
  br: promisify(zlib.brotliCompress),
  gz: promisify(zlib.gzip),
};

/** The server sends these siblings as they are. */
const precompress = {
  name: 'precompress',
  apply: 'build',
  // WEB_DIR may hold an operator's own files, so only the last build's assets are cleared.
  renderStart: () =>
    fs.rm(path.join(outDir, 'assets'), {recursive: true, force: true}),
  async writeBundle(options, bundle) {
    const texts = Object.keys(bundle).filter(name =>
      /\.(html|js|css|svg)$/.test(name),
    );
    await Promise.all(
      texts.map(async name => {
        const file = path.join(outDir, name);
        const bytes = await fs.readFile(file);
        for (const [suffix, compress] of Object.entries(COMPRESSORS)) {
          await fs.writeFile(`${file}.${suffix}`, await compress(bytes));
        }
      }),
    );
  },
};

module.exports = defineConfig(({command}) => ({
  root: here('web'),
  cacheDir: here('node_modules/.vite'),
  plugins: [jsxInLibraries, react(), clientAddresses, precompress],
  define: {
    __DEV__: String(command === 'serve'),
    global: 'globalThis',
    'process.env.EXPO_PUBLIC_STAND_INS': JSON.stringify(
      process.env.EXPO_PUBLIC_STAND_INS ?? '',
    ),
  },
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {
        find: '@react-native-vector-icons/material-design-icons',
        replacement: here('src/platform/paperIcons.jsx'),
      },
      // The files that Metro takes are CommonJS, which cannot be tree-shaken.
      {
        find: /^(react-native-heroicons\/\w+)\/(\w+Icon)$/,
        replacement: '$1/esm/$2.js',
      },
    ],
  },
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}},
  },
  server: {
    proxy: {
      '/api': server,
      '/hall3d': server,
      '/socket.io': {target: server, ws: true},
    },
  },
  build: {
    outDir,
    emptyOutDir: false,
    // The content security policy allows no inlined fonts.
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    // React, React Native and the zone table are needed by the first screen.
    chunkSizeWarningLimit: 1200,
    rolldownOptions: {
      checks: {bundlerTimings: false},
      // Left alone, each shared part and icon is a file, and each file a round trip.
      output: {codeSplitting: {groups: [{name: 'kit', test: SHARED_PARTS}]}},
      input: {
        client: here('web/index.html'),
        console: here('web/console/index.html'),
        vr: here('web/vr/index.html'),
      },
    },
  },
}));
