const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

const { listFiles, readText } = require('./support/projectCopy');

registerDynamicLanguage({ kotlin, swift });

// ast-grep does not expose tree-sitter's MISSING flag. A MISSING node is a leaf with no text.
function findSyntaxErrors(node) {
  const isMissing = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissing) {
    const description = isMissing ? `MISSING ${node.kind()}` : `ERROR ${node.text()}`;
    return [`line ${node.range().start.line + 1}: ${description}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}

describe.each([
  { language: 'kotlin', extension: '.kt', keyword: 'fun' },
  { language: 'swift', extension: '.swift', keyword: 'func' },
])('$language', ({ language, extension, keyword }) => {
  const filePaths = ['android/app/src', 'modules', 'targets']
    .flatMap(listFiles)
    .filter((filePath) => filePath.endsWith(extension));

  test.each(filePaths)('%s has no syntax error', (filePath) => {
    expect(findSyntaxErrors(parse(language, readText(filePath)).root())).toEqual([]);
  });

  test.each([
    ['ERROR', `${keyword} run() { ] }\n`],
    ['MISSING', `${keyword} run(count: Int {}\n`],
  ])('findSyntaxErrors reports the %s node in %j', (expectedKind, source) => {
    expect(findSyntaxErrors(parse(language, source).root())).toEqual([
      expect.stringContaining(expectedKind),
    ]);
  });
});
