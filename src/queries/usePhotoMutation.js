import { useServices } from '../services/ServicesContext';
import { useOnlineMutation } from './useOnlineMutation';

/**
 * An online mutation whose input has a `photo`: `{ key, uri }` to upload first, `{ key }` for one
 * that is already stored, or null. `request` receives its key as the field `keyField`.
 */
export function usePhotoMutation(request, { keyField, ...mutationOptions }) {
  const { mediaStore } = useServices();
  return useOnlineMutation(async (firebase, { photo, ...input }) => {
    if (photo?.uri) await mediaStore.upload(photo.key, photo.uri);
    return request(firebase, { ...input, [keyField]: photo?.key ?? null });
  }, mutationOptions);
}
