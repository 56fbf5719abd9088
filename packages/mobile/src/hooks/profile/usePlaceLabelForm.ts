// The form that names a saved place.

import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { createPlaceLabelSchema } from '../../helpers/formSchemas';
import { createValidator } from '../../helpers/validation';

/** The caller shows a failure of `saveLabel`, from its mutation's `error`. */
export function usePlaceLabelForm(
  initialLabel: string,
  saveLabel: (label: string) => Promise<unknown>
) {
  const { t } = useTranslation();
  const schema = createPlaceLabelSchema(t);
  return useFormik({
    initialValues: { label: initialLabel },
    validate: createValidator(schema),
    onSubmit: values =>
      saveLabel(schema.parse(values).label).catch(() => undefined),
  });
}
