const ts = require('typescript');

const TEXT_TYPE_FLAGS = ts.TypeFlags.String | ts.TypeFlags.Number;
const CONDITIONAL_CHILD_SELECTOR =
  ':matches(JSXElement[openingElement.name.name!="Text"], JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]';

function listOperands(node) {
  return node.operator === '&&' ? [node.left, node.right].flatMap(listOperands) : [node];
}

/**
 * Reports `{value && <View />}` where `value` is a string or a number. It renders a bare "" or 0,
 * which a browser tolerates and a phone does not. Unlike react/jsx-no-leaked-render, this rule
 * reads the type, so it accepts booleans and objects.
 */
module.exports = {
  meta: {
    type: 'problem',
    messages: {
      leakedText: 'This can render "" or 0 outside <Text>. Use a comparison or a ternary.',
    },
  },
  create(context) {
    function canBeText(node) {
      const type = context.sourceCode.parserServices.getTypeAtLocation(node);
      const memberTypes = type.isUnion() ? type.types : [type];
      return memberTypes.some((memberType) => memberType.flags & TEXT_TYPE_FLAGS);
    }

    return {
      [CONDITIONAL_CHILD_SELECTOR](node) {
        for (const operand of listOperands(node.left).filter(canBeText)) {
          context.report({ node: operand, messageId: 'leakedText' });
        }
      },
    };
  },
};
