const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const noLeakedText = require('./scripts/eslint/noLeakedText');

/** A directory may import from its own layer and from the layers after it. */
const LAYERS = [['app'], ['components'], ['hooks'], ['store', 'services'], ['utils', 'constants']];
const NON_PRODUCTION_DIRECTORIES = ['dev', 'e2e', 'scripts', 'test-utils'];
const TEST_FILES = ['**/__tests__/**', '**/*.test.{ts,tsx}'];
const PRODUCTION_FILES = ['index.tsx', 'App.tsx', `{${LAYERS.flat()}}/**/*.{ts,tsx}`];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    // Every layer may use the API's types.
    except: ['./api/generated.ts'],
    message: `Imports point one way: ${LAYERS.map((names) => names.join(', ')).join(' → ')}.`,
  })),
  {
    target: ['index.tsx', 'App.tsx', ...LAYERS.flat()],
    from: NON_PRODUCTION_DIRECTORIES,
    message: 'Production code must not import development or test code.',
  },
];

function createRequiredPropRule(elementPattern, propPattern, message) {
  const requiredProp = `JSXAttribute[name.name=/^(${propPattern})$/]`;
  return {
    selector: `JSXOpeningElement[name.name=/^(${elementPattern})$/]:not(:has(> ${requiredProp})):not(:has(> JSXSpreadAttribute))`,
    message,
  };
}

const NON_TEXT_ELEMENT =
  'JSXElement[openingElement.name.name=/(View|Pressable|Touchable.*|Gradient|Card|Screen)$/]';

const restrictedSyntax = [
  createRequiredPropRule(
    'Pressable|Touchable.+',
    'role|accessibilityRole|accessible|aria-hidden',
    'A pressable element needs a role.',
  ),
  createRequiredPropRule(
    'TextInput|Switch|IconButton',
    'label|aria-label|accessibilityLabel|aria-hidden',
    'A control without text needs an accessibility label.',
  ),
  {
    selector: [
      `${NON_TEXT_ELEMENT} > JSXText[value=/\\S/]`,
      `${NON_TEXT_ELEMENT} > JSXExpressionContainer > :matches(Literal, TemplateLiteral)`,
      `${NON_TEXT_ELEMENT} > JSXExpressionContainer > CallExpression[callee.name='t']`,
    ].join(', '),
    message: 'A string outside <Text> crashes on a phone.',
  },
];

module.exports = defineConfig([
  globalIgnores(['server', 'ios', 'android', 'dist', 'coverage', '**/.expo', '**/generated.ts']),
  expoConfig,
  {
    files: ['**/*.config.js', 'jest.*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, without parsing node_modules again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 400],
    },
  },
  {
    // These run in Node, where the bundler does not inline environment variables.
    files: ['e2e/**', 'scripts/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['constants/locales/**'], rules: { 'max-lines': 'off' } },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: { ringsum: { rules: { 'no-leaked-text': noLeakedText } } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'ringsum/no-leaked-text': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: ['store/**', ...TEST_FILES],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/api/generated'],
              allowTypeImports: true,
              message: 'Outside store/, import only types from the generated API.',
            },
          ],
        },
      ],
    },
  },
]);
