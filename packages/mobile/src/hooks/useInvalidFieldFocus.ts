// Focuses the first invalid field after a submission, which scrolls to its error.

import { useFormikContext } from 'formik';
import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { TextInput } from 'react-native';

/** `inputs` maps the surrounding form's field names to refs, in display order. */
export function useInvalidFieldFocus(
  inputs: Record<string, RefObject<TextInput | null>>
) {
  const { errors, submitCount, isSubmitting } =
    useFormikContext<Record<string, unknown>>();

  const focusFirstInvalidField = useEffectEvent(() => {
    const [, input] =
      Object.entries(inputs).find(([name]) => errors[name]) ?? [];
    input?.current?.focus();
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      focusFirstInvalidField();
    }
  }, [submitCount, isSubmitting]);
}
