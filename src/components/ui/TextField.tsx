import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILY, RADIUS, SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE, useColors } from '@/theme';

import { BaseText } from './BaseText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers, and shown above the field when `isLabelVisible` is set. */
  label: string;
  isLabelVisible?: boolean;
  icon?: IconName;
  errorText?: string;
  /** Shows a button that empties the field while it has text. */
  isClearable?: boolean;
  /** Controls at the end of the field. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelVisible = false,
  icon,
  errorText,
  isClearable = false,
  children,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = errorText ? colors.error : isFocused ? colors.primary : null;
  return (
    <View style={styles.container}>
      {isLabelVisible && (
        <BaseText aria-hidden variant="captionStrong" color="onSurfaceVariant">
          {label}
        </BaseText>
      )}
      <View
        style={[
          styles.field,
          { backgroundColor: colors.surface, borderColor: accentColor ?? colors.outlineVariant },
          accentColor !== null && { boxShadow: `inset 0 0 0 1px ${accentColor}` },
        ]}
      >
        {icon && <Icon name={icon} color="onSurfaceVariant" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multiline,
            { color: colors.onSurface },
          ]}
        />
        {isClearable && Boolean(inputProps.value) && (
          <IconButton
            icon="close-circle"
            size={18}
            color="onSurfaceVariant"
            label={t('clear')}
            onPress={() => inputProps.onChangeText?.('')}
          />
        )}
        {children}
      </View>
      {errorText !== undefined && (
        <BaseText role="alert" variant="caption" color="error">
          {errorText}
        </BaseText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE + 2,
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { marginLeft: SPACING.sm },
  multiline: { maxHeight: 160, paddingRight: SPACING.sm, textAlignVertical: 'top' },
});
