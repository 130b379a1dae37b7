import type { ViewStyle } from 'react-native';

import type { Point, Rect } from '../../types/geometry';

/** Positions a view at `rect`, multiplied by `scale`, inside a parent that is at `parentOrigin`. */
export function createRectStyle(
  rect: Rect,
  scale: number,
  parentOrigin: Point = { x: 0, y: 0 },
): ViewStyle {
  return {
    position: 'absolute',
    left: (rect.x - parentOrigin.x) * scale,
    top: (rect.y - parentOrigin.y) * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}
