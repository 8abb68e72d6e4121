import fs from 'node:fs';
import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import i18next from 'eslint-plugin-i18next';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}', '**/{testing,__mocks__}/**', 'app/jest.*'];
const APP = ['app/**/*.{js,jsx}'];
const APP_CONFIGS = ['app/*.config.js', 'app/jest.*'];
const WEB_ONLY = [
  '**/*.web.{js,jsx}',
  'app/web/**',
  'app/src/**/{console,studio,vr}/**',
];

// The preset's parsers are for Flow and TypeScript, and its globals suit only the phone.
const [phoneGlobals] = reactNative.flatMap(
  ({languageOptions}) => languageOptions?.globals ?? [],
);
const preset = reactNative
  .filter(({languageOptions}) => !languageOptions?.parser)
  .map(({languageOptions, ...block}) => block);

const SHARED_GLOBALS = {Intl: false, TextEncoder: false, URL: false};

const inApp = folders => folders.map(folder => `app/src/${folder}`);
const VIEWS = ['screens', 'navigation', 'components', 'hooks'];
const features = fs.readdirSync(new URL('server/features', import.meta.url));

/** Files in `target` may import nothing in `from`. */
const ONE_WAY_IMPORTS = [
  {target: ['rules', 'hall'], from: ['app', 'server']},
  {target: 'app', from: 'server'},
  {target: 'server', from: 'app'},
  {target: 'server/core', from: 'server/features'},
  {target: inApp(['components', 'hooks']), from: inApp(['screens'])},
  {target: inApp(['store']), from: inApp(VIEWS)},
  {target: inApp(['services']), from: inApp([...VIEWS, 'store'])},
  {target: inApp(['platform']), from: inApp([...VIEWS, 'store', 'services'])},
  ...features.map(feature => ({
    target: `server/features/${feature}`,
    from: 'server/features',
    except: [feature, ...features.map(other => `${other}/service.js`)],
    message: 'One feature reaches another only through its service.',
  })),
];

const NOT_IN_HERMES = 'Hermes lacks this, and Jest will not notice.';
const HERMES_PROPERTIES = [
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'DisplayNames',
    'ListFormat',
    'Locale',
  ].map(property => ({object: 'Intl', property})),
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {property: 'toSorted'},
  {property: 'crypto'},
].map(ban => ({...ban, message: NOT_IN_HERMES}));

const ITERATOR_HELPERS = {
  selector:
    'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  message: `Spread the iterator first. ${NOT_IN_HERMES}`,
};

const COLOUR = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\(|(white|black)$)/i`;
const COLOURS = {
  selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
  message: 'Colours come from theme.js.',
};

// `hitSlop` and safe-area insets have only physical sides, so lone `left` and `right`
// count only in a style.
const SIDES = {
  selector: [
    'ObjectExpression > Property[key.name=/^(margin|padding|border).*(Left|Right)/]',
    'Property[key.name="textAlign"] > Literal[value=/^(left|right)$/]',
    ':matches(CallExpression[callee.object.name="StyleSheet"], JSXAttribute[name.name=/style$/i]) Property[key.name=/^(left|right)$/]',
  ].join(', '),
  message: 'Say start and end, so that right to left works.',
};

const SPOKEN =
  'JSXAttribute[name.name=/^(label|title|subtitle|placeholder|hint|message|alt|aria-label|accessibility(Label|Hint))$/]';
const WORDS = 'Literal[value=/[a-z]{2}/i]';
const LITERAL_TEXT = {
  selector: [
    `${SPOKEN} > ${WORDS}`,
    `:matches(${SPOKEN}, JSXElement) > JSXExpressionContainer > ${WORDS}`,
    `:matches(${SPOKEN}, JSXElement) > JSXExpressionContainer > :matches(ConditionalExpression, LogicalExpression) > ${WORDS}`,
  ].join(', '),
  message: 'Text comes from the locale files.',
};

const banSyntax = (...bans) => ({'no-restricted-syntax': ['error', ...bans]});

export default [
  {ignores: ['**/dist', 'data', '**/coverage', 'app/{ios,android,.expo}']},
  js.configs.recommended,
  ...preset,
  {
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    plugins: {'import-x': importX, i18next},
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.js', '.jsx', '.json', '.android.js', '.android.jsx'],
        }),
      ],
    },
    rules: {
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/namespace': 'error',
      'import-x/no-unresolved': ['error', {ignore: [String.raw`\?\w+$`]}],
    },
  },

  // Where each file runs.
  {
    ignores: ['app/**', 'rules/**/!(*.test).js'],
    languageOptions: {globals: globals.nodeBuiltin},
  },
  {files: ['rules/**'], languageOptions: {globals: SHARED_GLOBALS}},
  {
    files: APP,
    languageOptions: {
      globals: {...phoneGlobals, ...SHARED_GLOBALS, document: 'off'},
    },
  },
  {
    files: [...WEB_ONLY, 'e2e/**', 'hall/**'].map(place => [
      place,
      '**/*.{js,jsx}',
    ]),
    languageOptions: {globals: globals.browser},
  },
  {
    files: [...TESTS, ...APP_CONFIGS].map(place => [place, ...APP]),
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
  {
    ignores: ['app/**'],
    rules: {'react-hooks/rules-of-hooks': 'off'},
  },

  // What ships.
  {
    files: [...APP, 'rules/**/*.js', 'server/**/*.js'],
    ignores: [...TESTS, ...APP_CONFIGS],
    rules: {
      'import-x/no-extraneous-dependencies': [
        'error',
        {devDependencies: ['**/app/web/**']},
      ],
      'import-x/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones: ONE_WAY_IMPORTS},
      ],
      'no-console': ['error', {allow: ['warn', 'error']}],
    },
  },
  {files: ['server/cli.js'], rules: {'no-console': 'off'}},
  {
    files: [...APP, 'rules/**/*.js'],
    ignores: [...TESTS, ...APP_CONFIGS, ...WEB_ONLY],
    rules: {
      'no-restricted-globals': [
        'error',
        {name: 'crypto', message: NOT_IN_HERMES},
      ],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      ...banSyntax(ITERATOR_HELPERS),
    },
  },
  {
    files: APP,
    ignores: [...TESTS, ...APP_CONFIGS, 'app/src/theme.js', 'app/web/**/*.js'],
    rules: {
      'i18next/no-literal-string': ['error', {words: {exclude: [/^\P{L}*$/u]}}],
      ...banSyntax(ITERATOR_HELPERS, COLOURS, SIDES, LITERAL_TEXT),
    },
  },
];
