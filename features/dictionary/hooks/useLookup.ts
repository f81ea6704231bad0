import { useMemo, useRef, useState } from 'react';

import type { Card, Kanji, Token } from '@/shared/content/types';
import { useAppDispatch, useServices } from '@/shared/learner/hooks';

import { countLookup } from '../lib/countLookup';
import type { EntryHit, Hit } from '../types';
import { useDictionary } from './useDictionary';

export type Subject =
  | { kind: 'card'; card: Card; kanji: Kanji[] }
  | { kind: 'kanji'; kanji: Kanji }
  | { kind: 'matches'; surface: string; hits: Hit[] }
  | EntryHit;

export interface Lookup {
  /** Opens a card without counting a lookup, as a word tile does. */
  browseCard(cardId: string): void;
  lookUpWord(token: Token): void;
  lookUpHit(hit: Hit): void;
  /** These two open on top of what is showing, so that `back` returns to it. */
  followHit(hit: Hit): void;
  followKanji(kanji: Kanji): void;
  back(): void;
  close(): void;
}

/** A second tap on the same card this soon is a slip of the finger. */
const DOUBLE_TAP_MS = 400;

/** What the card sheet or panel shows, last on top, and the ways to change it. */
export function useLookup(): { trail: Subject[]; lookup: Lookup } {
  const dispatch = useAppDispatch();
  const { content, warn } = useServices();
  const dictionary = useDictionary();
  const [trail, setTrail] = useState<Subject[]>([]);
  const latest = useRef<Promise<Subject>>(null);
  const lastCounted = useRef({ cardId: '', at: 0 });

  const lookup = useMemo((): Lookup => {
    function show(loading: Promise<Subject>, onTop = false): void {
      latest.current = loading;
      loading.then(
        (subject) => latest.current === loading && setTrail((shown) => (onTop ? [...shown, subject] : [subject])),
        () => warn("Couldn't open that word"),
      );
    }

    async function loadCard(cardId: string): Promise<Subject> {
      const card = await content.get('cards', cardId);
      return { kind: 'card', card, kanji: await content.getMany('kanji', card.kanjiIds) };
    }

    async function loadAndCount(cardId: string): Promise<Subject> {
      const { current: last } = lastCounted;
      const at = performance.now();
      lastCounted.current = { cardId, at };
      const subject = await loadCard(cardId);
      if (last.cardId !== cardId || at - last.at > DOUBLE_TAP_MS) void dispatch(countLookup(cardId));
      return subject;
    }

    const loadHit = async (hit: Hit): Promise<Subject> => (hit.kind === 'card' ? loadAndCount(hit.id) : hit);

    async function loadWord({ cardId, surface, reading }: Token): Promise<Subject> {
      if (cardId) return loadAndCount(cardId);
      const hits = await dictionary.resolve(surface, reading);
      return hits.length === 1 ? loadHit(hits[0]) : { kind: 'matches', surface, hits };
    }

    return {
      browseCard: (cardId) => show(loadCard(cardId)),
      lookUpWord: (token) => show(loadWord(token)),
      lookUpHit: (hit) => show(loadHit(hit)),
      followHit: (hit) => show(loadHit(hit), true),
      followKanji: (kanji) => show(Promise.resolve({ kind: 'kanji', kanji }), true),
      back: () => setTrail((shown) => shown.slice(0, -1)),
      close: () => {
        // Reopening after closing is deliberate, however quick.
        lastCounted.current = { cardId: '', at: 0 };
        setTrail([]);
      },
    };
  }, [content, dictionary, dispatch, warn]);

  return { trail, lookup };
}
