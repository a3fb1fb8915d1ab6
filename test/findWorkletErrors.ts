import { parseSync, transformSync, traverse } from '@babel/core';

const METRO_CALLER = {
  name: 'metro',
  bundler: 'metro',
  platform: 'android',
  engine: 'hermes',
  supportsReactCompiler: true,
  supportsStaticESM: true,
};
const WORKLET_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];

/** The worklets plugin replaces each worklet with a call that passes its closure to a factory. */
function isFactoryCall(node) {
  return node.type === 'CallExpression' && Boolean(node.callee.id?.name.endsWith('Factory'));
}

function getFactoryCalls(filename, source) {
  const { code } = transformSync(source, { filename, envName: 'production', caller: METRO_CALLER });
  const factoryCalls = [];
  traverse(parseSync(code, { configFile: false }), {
    CallExpression(call) {
      if (isFactoryCall(call.node)) factoryCalls.push({ filename, call });
    },
  });
  return factoryCalls;
}

/** Follows the temporary variables in which React Compiler caches a function. */
function isPlainFunction(binding) {
  if (!binding) return false;
  const { node } = binding.path;
  const values = [node, node.init, ...binding.constantViolations.map((path) => path.node.right)];
  return values.some((value) =>
    value?.type === 'Identifier' && value.name !== binding.identifier.name
      ? isPlainFunction(binding.scope.getBinding(value.name))
      : value?.type.includes('Function'),
  );
}

function getCaptureError(call, name, workletNames) {
  const binding = call.scope.getBinding(name);
  if (!binding) return undefined;
  const { path: declaration, kind } = binding;
  const isSameFunction = declaration.getFunctionParent() === call.getFunctionParent();
  if (kind !== 'hoisted' && isSameFunction && declaration.node.start > call.node.start) {
    return 'is captured before its definition';
  }

  const references = call.get('callee').scope.getBinding(name).referencePaths;
  if (references.some((reference) => reference.find((path) => path.listKey === 'params'))) {
    return 'is a default parameter, which is evaluated before the closure is unpacked';
  }

  const uiReferences = references.filter(({ parent }) => parent.callee?.name !== 'scheduleOnRN');
  const isNonWorklet =
    kind === 'module'
      ? uiReferences.some(({ key }) => key === 'callee') &&
        !WORKLET_PACKAGES.includes(declaration.parent.source.value) &&
        !workletNames.includes(name)
      : uiReferences.some(({ parent }) => parent.callee) && isPlainFunction(binding);
  return isNonWorklet ? 'is called on the UI thread but is not a worklet' : undefined;
}

/**
 * Compiles `sourcesByPath` as Metro does for a phone, and checks each worklet's closure. Imports
 * are matched by name, and a function received as a parameter is not checked.
 */
export function findWorkletErrors(sourcesByPath) {
  const factoryCalls = Object.entries(sourcesByPath).flatMap(([filename, source]) =>
    getFactoryCalls(filename, source),
  );
  const workletNames = factoryCalls.map(({ call }) => call.parent.id?.name);
  return factoryCalls.flatMap(({ filename, call }) =>
    call.node.arguments[0].properties.flatMap(({ key: { name } }) => {
      const error = getCaptureError(call, name, workletNames);
      return error ? [`${filename}: ${name} ${error}`] : [];
    }),
  );
}
