const ts = require('typescript');

const TEXT_TYPE_FLAGS = ts.TypeFlags.String | ts.TypeFlags.Number;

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
    const { getTypeAtLocation } = context.sourceCode.parserServices;
    return {
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]'(
        node,
      ) {
        const operands = [node.left];
        while (operands[0].operator === '&&') {
          operands.splice(0, 1, operands[0].left, operands[0].right);
        }
        for (const operand of operands) {
          const type = getTypeAtLocation(operand);
          const memberTypes = type.isUnion() ? type.types : [type];
          if (memberTypes.some((memberType) => memberType.flags & TEXT_TYPE_FLAGS)) {
            context.report({ node: operand, messageId: 'leakedText' });
          }
        }
      },
    };
  },
};
