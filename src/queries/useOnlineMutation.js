import { onlineManager, useMutation } from '@tanstack/react-query';

import { AppError, ClientReason } from '../lib/errors';
import { useServices } from '../services/ServicesContext';

/**
 * A mutation that is refused offline and never queued. `request(firebase, input)` performs it.
 * A failure shows a toast, unless its reason is in `inlineReasons` for the caller to show.
 */
export function useOnlineMutation(request, { inlineReasons, ...mutationOptions } = {}) {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: async (input) => {
      if (!onlineManager.isOnline()) {
        throw new AppError(ClientReason.OFFLINE, 'The mutation requires a connection');
      }
      return request(firebase, input);
    },
    meta: { inlineReasons },
    ...mutationOptions,
  });
}
