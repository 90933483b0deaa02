import { MAX_PINNED_TOPS } from '@gatuo/functions/domain';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { getPinnedTops } from '../lib/tops';
import { useServices } from '../services/ServicesContext';
import { queryKeys } from './queryKeys';
import { useSession } from './SessionContext';
import { applyPendingEdits, removePhotoFromEdit } from './topEdits/applyTopEdit';
import { useTopSync } from './topEdits/TopSyncProvider';

function getChangedFields(top, fields) {
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => top[name] !== value));
}

/** Edits to the collection. Each applies at once and resolves when it is stored in the queue. */
export function useTopActions() {
  const { queue } = useTopSync();
  const { photoFiles } = useServices();
  const { playerId } = useSession();
  const queryClient = useQueryClient();

  return useMemo(() => {
    /** `photo` is `{ key, uri }` for a new photo, `{ key }` for the existing one, or null. */
    async function enqueue(edit, photo) {
      if (photo?.uri) await photoFiles.save(photo.key, photo.uri);
      await queue.enqueue({
        id: randomUUID(),
        createdAt: Date.now(),
        ...edit,
        ...(photo?.uri && { newPhotoKey: photo.key }),
      });
    }

    function getPinnedTopIds() {
      const tops = queryClient.getQueryData(queryKeys.ownTops());
      return getPinnedTops(applyPendingEdits(tops, queue.store.getState().edits)).map(
        ({ id }) => id,
      );
    }

    function setPins(topIds) {
      return enqueue({ type: 'PIN', topIds });
    }

    return {
      setPins,

      createTop(topId, { photo, ...fields }) {
        const top = {
          ...fields,
          id: topId,
          ownerId: playerId,
          photoKey: photo?.key ?? null,
          pinned: false,
          pinIndex: null,
          createdAt: Date.now(),
        };
        return enqueue({ type: 'CREATE', topId, name: top.name, top }, photo);
      },

      async updateTop(top, { photo, ...fields }) {
        const changes = getChangedFields(top, { ...fields, photoKey: photo?.key ?? null });
        if (Object.keys(changes).length === 0) return;
        await enqueue({ type: 'UPDATE', topId: top.id, name: fields.name, changes }, photo);
      },

      deleteTop: (top) => enqueue({ type: 'DELETE', topId: top.id, name: top.name }),

      /** Resolves to false, and changes nothing, when every slot is taken. */
      async togglePin(topId) {
        const topIds = getPinnedTopIds();
        const isPinned = topIds.includes(topId);
        if (!isPinned && topIds.length >= MAX_PINNED_TOPS) return false;
        await setPins(isPinned ? topIds.filter((id) => id !== topId) : [...topIds, topId]);
        return true;
      },

      retryEdit: (edit) => queue.retryRefusedEdit(edit),

      retryEditWithoutPhoto: (edit) => queue.retryRefusedEdit(removePhotoFromEdit(edit)),

      discardEdit: (edit) => queue.discardRefusedEdit(edit),
    };
  }, [photoFiles, playerId, queryClient, queue]);
}
