import type { ReactElement } from 'react';

import type { Palette } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  iconName: IconName;
  label: string;
  onPress(): void;
  color?: keyof Palette;
  isDisabled?: boolean;
}

export function IconButton({
  iconName,
  label,
  onPress,
  color = 'textPrimary',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} disabled={isDisabled}>
      <Icon name={iconName} size={24} color={color} />
    </Touchable>
  );
}
