const TEXT_TYPES = ['Text', 'TextInput'];
/** These native views report their own role. */
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch', 'RNCSlider'];

function getText(node) {
  return typeof node === 'string' ? node : (node.children ?? []).map(getText).join('');
}

function findControlErrors(node) {
  const { type, props } = node;
  const isNativeControl = NATIVE_CONTROL_TYPES.includes(type);
  // Pressability sets onClick. Jest's Text passes its onPress on unchanged.
  const isPressable = Boolean(props.onClick ?? props.onPress) && props.accessible !== false;
  if (!isNativeControl && !isPressable) return [];
  const name = `${type} "${props.testID ?? getText(node)}"`;
  const role = props.role ?? props.accessibilityRole;
  // A screen reader falls back to the text of the children. An icon's glyph is not a label.
  const label = props['aria-label'] ?? props.accessibilityLabel ?? getText(node);
  return [
    !isNativeControl && !role && `${name} has no role`,
    !/[\p{L}\d]/u.test(label) && `${name} has no label`,
    /undefined|NaN|\[object/.test(label) && `${name} has the label "${label}"`,
  ].filter(Boolean);
}

/** Checks the result of `screen.toJSON()` for unlabeled controls and for strings outside Text. */
export function findRenderErrors(tree, parentType) {
  return [tree ?? []].flat().flatMap((node) => {
    if (typeof node !== 'string')
      return [...findControlErrors(node), ...findRenderErrors(node.children, node.type)];
    return TEXT_TYPES.includes(parentType) ? [] : [`"${node}" is in ${parentType}, not in Text`];
  });
}
