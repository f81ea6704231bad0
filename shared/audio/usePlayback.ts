import { useSyncExternalStore } from 'react';

import { showNotice } from '@/shared/components/Notices';

import { playClip } from './playClip';
import { createPlayer, type Playback } from './player';

export const player = createPlayer(playClip, () => showNotice("Couldn't play that clip"));

/** Re-renders only when what `select` picks out changes. */
export const usePlayback = <T>(select: (playback: Playback | null) => T): T =>
  useSyncExternalStore(player.subscribe, () => select(player.current()));
