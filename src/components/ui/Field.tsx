import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Column, Row } from './Flex';
import { Icon, type Glyph } from './Icon';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';
import { CORNER, SPACE, TYPE, useColours } from '@/theme';

export interface Labelling {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

/** A control with its label above it, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  grow,
  children,
}: Labelling & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column grow={grow} style={styles.labelled}>
      <Txt type="caption" colour="muted" style={styles.note}>
        {label}
      </Txt>
      {children}
      {error ? (
        <Txt role="alert" type="caption" colour="danger" style={styles.note}>
          {error}
        </Txt>
      ) : null}
      {hint && !error ? (
        <Txt type="caption" colour="muted" style={styles.note}>
          {hint}
        </Txt>
      ) : null}
    </Column>
  );
}

interface InputProps extends TextInputProps {
  icon?: Glyph;
  unit?: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

function Input({
  icon,
  unit,
  invalid,
  onFocus,
  onBlur,
  style,
  ...input
}: InputProps): ReactElement {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const edge = focused ? colours.accent : colours.fieldEdge;
  const borderColor = invalid ? colours.danger : edge;
  return (
    <Row
      gap="s"
      style={[
        styles.box,
        { backgroundColor: colours.card, borderColor },
        focused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      {icon && <Icon icon={icon} colour="muted" />}
      <TextInput
        maxFontSizeMultiplier={1.8}
        placeholderTextColor={colours.muted}
        // An iPhone's number pad has no return key, and gets a Done bar only when one is named.
        enterKeyHint={input.multiline ? undefined : 'done'}
        // iOS leaves a field that scrolls by itself under the keyboard.
        scrollEnabled={false}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, { color: colours.text }, style]}
        {...input}
      />
      {unit ? <Txt colour="muted">{unit}</Txt> : null}
    </Row>
  );
}

export interface FieldProps extends Labelling, InputProps {
  /** Controls at the right of the box. */
  beside?: ReactNode;
}

/** For a number, give `inputMode="decimal"` or `"numeric"`, and its `unit`. */
export function Field({ label, hint, error, grow, beside, ...input }: FieldProps): ReactElement {
  return (
    <Labelled label={label} hint={hint} error={error} grow={grow}>
      <Row gap="s">
        <Column grow>
          <Input
            aria-label={label}
            accessibilityHint={error ?? hint}
            invalid={Boolean(error)}
            {...input}
          />
        </Column>
        {beside}
      </Row>
    </Labelled>
  );
}

export function SearchField({ label, ...input }: { label: string } & TextInputProps): ReactElement {
  return (
    <Input
      icon={Search}
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  labelled: { gap: 6, alignSelf: 'stretch' },
  note: { marginHorizontal: SPACE.xs },
  box: { paddingHorizontal: SPACE.l, borderRadius: CORNER.field, borderWidth: 1 },
  input: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, paddingVertical: SPACE.m, textAlignVertical: 'top' },
});
