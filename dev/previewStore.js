import { create } from 'zustand';
import { Appearance } from '../constants/settings';

/** What the stand-ins ask the preview page to show. */
export const usePreviewStore = create(() => ({
  appearance: Appearance.SYSTEM,
  confirmation: null,
  sharedImage: null,
}));

/** Stores request under field until its close(result) is called, then resolves with result. */
export function openDialog(field, request) {
  return new Promise((resolve) => {
    function close(result) {
      usePreviewStore.setState({ [field]: null });
      resolve(result);
    }
    usePreviewStore.setState({ [field]: { ...request, close } });
  });
}
