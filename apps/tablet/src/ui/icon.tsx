import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ICONS } from './icons';
import { useColors, type ColorName } from './theme';

/** A shared icon by its meaning, or one that a single feature imports for itself. */
export type IconName = keyof typeof ICONS | LucideIcon;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactElement {
  const Drawing = typeof name === 'string' ? ICONS[name] : name;
  return (
    <View aria-hidden>
      <Drawing size={size} color={useColors()[color]} />
    </View>
  );
}
