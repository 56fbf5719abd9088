// A text field bound to a value of the surrounding Formik form.

import { useField } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps = TextFieldProps & {
  name: string;
  /** Rewrites the text as it is typed, such as grouping a card number. */
  formatText?: (text: string, previousText: string) => string;
};

export function FormField({
  name,
  formatText = text => text,
  ...props
}: FormFieldProps) {
  const [{ value }, { touched, error }, { setValue, setTouched }] =
    useField<string>(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => void setValue(formatText(text, value))}
      // Leaving an empty field is not a mistake yet; submitting reports it.
      onBlur={() => void setTouched(touched || value !== '')}
      {...props}
    />
  );
}
