import type { ComponentProps, ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import { useTranslator } from '@/hooks/useTranslator';
import { getFieldErrorKey } from '@/utils/errorKeys';

export interface FormTextFieldProps<Values extends FieldValues> extends ComponentProps<
  typeof TextField
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslator();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const errorCode = fieldState.error?.message;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={errorCode && t(getFieldErrorKey(errorCode))}
    />
  );
}
