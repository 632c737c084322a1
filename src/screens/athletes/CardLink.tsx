import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Txt, type Glyph } from '@/components/ui';
import { CORNER, SPACE, useColours } from '@/theme';

interface CardLinkProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
}

/** A button on the gradient card. */
export function CardLink({ icon, label, onPress }: CardLinkProps): ReactElement {
  const { onFillWash } = useColours();
  return (
    <Tappable onPress={onPress} style={[styles.link, { backgroundColor: onFillWash }]}>
      <Icon icon={icon} colour="onFill" size={18} />
      <Txt type="strong" colour="onFill" style={styles.label}>
        {label}
      </Txt>
      <Icon icon={ChevronRight} colour="onFill" size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: CORNER.control,
  },
  label: { flex: 1 },
});
