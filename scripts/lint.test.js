// The project's own lint rules are selectors and paths, which fail silently when they are wrong.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ESLint} from 'eslint';
import {ROOT} from './lib/run.js';

const eslint = new ESLint({cwd: ROOT});
const SCREEN = 'app/src/screens/example/index.jsx';
const SERVICE = 'app/src/services/example.js';
const FEATURE = 'server/features/events/example.js';
const SYNTAX = 'no-restricted-syntax';
const PATHS = 'import-x/no-restricted-paths';

const styled = style =>
  `import {StyleSheet} from 'react-native'; export default StyleSheet.create({box: ${style}});`;

// [file, code, the rule that it breaks, if any]
const CASES = [
  [SCREEN, 'export default <b>Hello</b>;', 'i18next/no-literal-string'],
  [SCREEN, 'export default <b>مرحبا</b>;', 'i18next/no-literal-string'],
  [SCREEN, 'export default <b accessibilityLabel="Close" />;', SYNTAX],
  [SCREEN, "export default on => <b>{on && 'Open'}</b>;", SYNTAX],
  [SCREEN, 'export default t => <b role="button" title={t("a.b")}> · </b>;'],
  [SCREEN, styled("{color: '#fff'}"), SYNTAX],
  [SCREEN, styled('{marginLeft: 1}'), SYNTAX],
  [SCREEN, styled('{right: 0}'), SYNTAX],
  [SCREEN, styled('{marginStart: 1, end: 0}')],
  [SCREEN, 'export default <b hitSlop={{left: 4, right: 4}} />;'],
  [SERVICE, 'export default [].toSorted();', 'no-restricted-properties'],
  [SERVICE, 'export default new Map().values().map(String);', SYNTAX],
  [SERVICE, 'export default Object.values({}).map(String);'],
  [SERVICE, 'export default document.title;', 'no-undef'],
  ['app/src/platform/example.web.js', 'export default document.title;'],
  [
    'rules/example.js',
    'export default new Intl.PluralRules();',
    'no-restricted-properties',
  ],
  ['rules/example.js', "import '../server/config.js';", PATHS],
  ['app/src/platform/example.js', "import '../services/http';", PATHS],
  [SERVICE, "import '../platform/storage';"],
  ['server/core/example.js', "import '../features/events/service.js';", PATHS],
  [FEATURE, "import '../accounts/routes.js';", PATHS],
  [FEATURE, "import '../accounts/service.js'; import './routes.js';"],
  [FEATURE, "export {absent} from '@exhibition/rules/text';", 'import-x/named'],
  [FEATURE, "import './absent.js';", 'import-x/no-unresolved'],
  [FEATURE, "import 'prettier';", 'import-x/no-extraneous-dependencies'],
  [FEATURE, 'console.log(1);', 'no-console'],
  [FEATURE, 'export default __dirname;', 'no-undef'],
];

for (const [filePath, code, rule] of CASES) {
  test(`${filePath} ${rule ? 'may not' : 'may'} say: ${code}`, async () => {
    const [{messages}] = await eslint.lintText(code, {filePath});
    assert.deepEqual(
      messages.map(({ruleId}) => ruleId),
      rule ? [rule] : [],
    );
  });
}
