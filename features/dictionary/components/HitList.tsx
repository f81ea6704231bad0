import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions, View } from 'react-native';

import { Page } from '@/shared/components/Screen';

import type { Hit } from '../types';
import { HitRow } from './HitRow';

/** No row is shorter than this. */
const ROW_HEIGHT = 70;
/** Longer than the gap between keystrokes. */
const SETTLE_MS = 400;

interface Props {
  hits: Hit[];
  underDock: boolean;
  onOpen: (hit: Hit) => void;
}

/** Each keystroke redraws one screenful in place. The rest follows once typing pauses, or the list is scrolled. */
export const HitList = memo(function HitList({ hits, underDock, onOpen }: Props): ReactElement {
  const page = useRef<ScrollView>(null);
  const [settled, setSettled] = useState<Hit[]>();
  const screenful = Math.ceil(useWindowDimensions().height / ROW_HEIGHT) - 2;
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
    const timer = setTimeout(() => setSettled(hits), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [hits]);
  return (
    <Page ref={page} underDock={underDock} keyboardDismissMode="on-drag" onScrollBeginDrag={() => setSettled(hits)}>
      <View>
        {(settled === hits ? hits : hits.slice(0, screenful)).map((hit, nth) => (
          <HitRow key={nth} hit={hit} isTop={nth === 0} onOpen={onOpen} />
        ))}
      </View>
    </Page>
  );
});
