import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validateDraft } from 'helpers/find-editor/validate-draft';
import { usePlatform } from 'hooks/use-platform';

/** Returns `[messagesByField, showErrors]`. Messages appear after the first refused save, and then follow each edit. */
export function useDraftErrors(draft) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const errors = (areErrorsShown && validateDraft(draft, clock.getWallTimeMs()).errors) || {};
  const messages = Object.entries(errors).map(([field, code]) => [
    field,
    t(['lat', 'lon'].includes(field) ? `coordinates.errors.${code}` : `editor.errors.${field}.${code}`)
  ]);
  return [Object.fromEntries(messages), () => setAreErrorsShown(true)];
}
