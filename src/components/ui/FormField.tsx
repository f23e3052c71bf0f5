import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { colors } from '../../theme';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field that is bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  return (
    <FormField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="you@example.com"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>) {
  const [isHidden, setIsHidden] = useState(true);
  return (
    <FormField
      {...props}
      secureTextEntry={isHidden}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
          label={isHidden ? 'Show characters' : 'Hide characters'}
          variant="plain"
          color={colors.textSecondary}
          onPress={() => setIsHidden(!isHidden)}
        />
      }
    />
  );
}
