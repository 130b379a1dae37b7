import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { computeContrastRatio, formatHexColor } from '../../src/utils/color';

function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

function getBackgroundColor(element) {
  const { backgroundColor = 'transparent' } =
    typeof element.type === 'string' ? getStyle(element) : {};
  if (backgroundColor === 'transparent') return getBackgroundColor(element.parent);
  const opaqueChannels = /^rgba\((\d+), (\d+), (\d+), 1\)$/.exec(backgroundColor);
  return opaqueChannels ? formatHexColor(opaqueChannels.slice(1).map(Number)) : backgroundColor;
}

function listControlViolations(element) {
  const { accessibilityLabel, accessibilityRole, onClick } = element.props;
  const { minWidth, minHeight } = getStyle(element);
  return [
    !accessibilityLabel && `a control with role ${accessibilityRole} has no label`,
    !accessibilityRole && element.type !== 'TextInput' && `"${accessibilityLabel}" has no role`,
    onClick && !(minWidth >= 44 && minHeight >= 44) && `"${accessibilityLabel}" is under 44 points`,
  ];
}

function describeContrastViolation(text) {
  const contrastRatio = computeContrastRatio(getStyle(text).color, getBackgroundColor(text));
  return contrastRatio >= 4.5 ? null : `"${text.props.children}" has contrast ${contrastRatio}`;
}

/**
 * Describes each control of the visible screen that lacks a role, a label or a 44-point touch
 * target, and each text whose contrast with its background is under 4.5.
 */
export function listAccessibilityViolations() {
  const controls = screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      (element.props.onClick ||
        element.props.onAccessibilityAction ||
        element.props.onChangeText) &&
      element.props.accessible !== false &&
      !isHiddenFromAccessibility(element),
  );
  return [
    controls.length === 0 && 'the screen has no control',
    ...controls.flatMap(listControlViolations),
    ...screen.getAllByText(/\S/).map(describeContrastViolation),
  ].filter(Boolean);
}
