import { type RowDraft, STOP_FIELDS, type StopField } from '../types';

/** The combined window and the coordinates show only if the row has them. */
export function getEditableFields(draft: RowDraft): StopField[] {
  const isHidden: Partial<Record<StopField, boolean>> = {
    window: draft.window === '',
    lat: draft.lat + draft.lng === '',
    lng: draft.lat + draft.lng === '',
  };
  return STOP_FIELDS.filter(field => !isHidden[field]);
}
