// A labelled text field with its error beside it, alone or bound to react-hook-form.
import type { ComponentProps } from 'react';
import { useController, type Control, type FieldError, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useWords } from '../../hooks/useWords';
import { t as translate } from '../../i18n';
import { palette, radius, space, TEXT_STYLES } from '../../theme';
import { Txt } from './Txt';

export interface FieldProps extends Omit<ComponentProps<typeof TextInput>, 'label' | 'error' | 'mode'> {
  label: string;
  error?: string;
  hint?: string;
}

export function Field({ label, error, hint, style, ...input }: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      <Txt variant="detail" aria-hidden>
        {label}
      </Txt>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={!!error}
        placeholderTextColor={palette.secondary}
        outlineStyle={styles.outline}
        style={styles.input}
        contentStyle={[styles.text, input.multiline && styles.multiline]}
        {...input}
      />
      {error ? (
        <Txt variant="detail" tone="destructiveText" role="alert">
          {error}
        </Txt>
      ) : hint ? (
        <Txt variant="small">{hint}</Txt>
      ) : null}
    </View>
  );
}

/** The shared schemas speak English, for the API. This says the same in the visitor's language. */
function describeFieldError({ type, message = '' }: FieldError, invalid: string): string {
  if (type === 'non_empty' || type === 'required') return translate('common.fields.required');
  const limit = /at most (\d+) characters/.exec(message)?.[1];
  if (limit) return translate('common.fields.tooLong', { limit });
  return type === 'custom' || type === 'validate' ? message : invalid;
}

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** What to say when the value breaks a rule other than being empty or too long. */
  invalid?: string;
}

export function BoundField<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
  ...rest
}: FormFieldProps<Values, Output>) {
  const { t } = useWords();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && describeFieldError(fieldState.error, invalid ?? t('common.fields.invalid'));
  return (
    <Field {...rest} value={field.value ?? ''} onChangeText={field.onChange} onBlur={field.onBlur} error={error} />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  outline: { borderRadius: radius.button },
  input: { backgroundColor: palette.card },
  text: { fontSize: TEXT_STYLES.strong.fontSize },
  multiline: { minHeight: 88, paddingTop: space.gap },
});
