import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours, type ColourRole } from '@/theme';

export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  colour?: ColourRole;
}

export function Icon({ icon: Drawing, size = 20, colour = 'text' }: IconProps): ReactElement {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colours[colour]} strokeWidth={2.2} />
    </View>
  );
}

export function IconChip({ icon, size = 40, colour = 'accent' }: IconProps): ReactElement {
  const colours = useColours();
  const backgroundColor = colour === 'danger' ? colours.dangerWash : colours.wash;
  return (
    <View
      style={[
        styles.chip,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon icon={icon} size={size / 2} colour={colour} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center' },
});
