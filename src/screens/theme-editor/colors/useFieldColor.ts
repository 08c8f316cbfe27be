import { useWatch } from 'react-hook-form';

import type { ColorField } from '../../../domain/theme/themeDraft';
import { BLACK } from '../../../domain/theme/color';
import { useDraftEditor, useDraftValue } from '../DraftProvider';

/** A removed gradient end reads as black; its controls unmount in the same render. */
export function useFieldColor(field: ColorField): string {
  return useDraftValue(`style.${field}`) ?? BLACK;
}

export function useIsFieldInvalid(field: ColorField): boolean {
  return useDraftValue(`invalidHexTexts.${field}`) !== undefined;
}

/** Re-renders when the gradient is added or removed, but not when its colour changes. */
export function useHasGradient(): boolean {
  const { control } = useDraftEditor().form;
  return useWatch({ control, name: 'style.backgroundEndColor', compute: color => color !== null });
}
