import { createContext, type ReactNode, type Ref, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import { useGateways } from '../../hooks/useAppContext';
import { colors, fontFamilies, heights, radii, spacing } from '../../theme';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { MAX_FONT_SCALE, Text } from './Text';

export const IsInSheetContext = createContext(false);

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { SheetTextInput } = useGateways();
  const isInSheet = useContext(IsInSheetContext);
  const Input = isInSheet ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <Column gap={6}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Frame style={{ borderColor: error ? colors.error : idleBorderColor }}>
        {icon && <Icon name={icon} size={18} color={colors.textSecondary} />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          // Focusing a field while its sheet slides in would scroll the sheet out of position.
          autoFocus={inputProps.autoFocus && !isInSheet}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </Frame>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.placeholder ?? props.label}
      icon="search"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      style={{ minHeight: heights.touchTarget, paddingVertical: 0 }}
      trailing={
        props.value ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            color={colors.textSecondary}
            onPress={() => props.onChangeText('')}
          />
        ) : null
      }
    />
  );
}

const Frame = styled.View`
  padding-left: 14px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  border-radius: ${radii.control}px;
  border-width: 1px;
  background-color: ${colors.surface};
`;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: heights.button - 2,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
});
