import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { Page } from '@/shared/components/Screen';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Tiles } from '@/shared/components/Tiles';
import { Txt } from '@/shared/components/Txt';
import type { Chapter } from '@/shared/content/types';
import { useContent } from '@/shared/hooks/useContent';
import { isDone } from '@/shared/learner/counts';
import { useLearner } from '@/shared/learner/hooks';
import { space } from '@/theme/measures';

import { MissedKanjiLink } from '../components/MissedKanjiLink';
import { writingRoute } from '../lib/routes';

export function KanjiPart({ chapter }: { chapter: Chapter }): ReactElement | null {
  const kanji = useContent('kanji', chapter.kanjiIds);
  const progress = useLearner((state) => state.progress);
  if (!kanji) return null;
  const passed = chapter.kanjiIds.filter((id) => isDone(progress, 'kanji', id));
  const tiles = kanji.map(({ id, char, meanings }) => ({
    id,
    label: `${char}, ${meanings[0]}${passed.includes(id) ? ', passed' : ''}`,
    face: (
      <>
        <Txt size="display" centred>
          {char}
        </Txt>
        <Txt size="tiny" tone="caption" centred numberOfLines={1}>
          {meanings[0]}
        </Txt>
        {passed.includes(id) && (
          <View style={styles.tick}>
            <Icon name="check" size={15} tone="good" />
          </View>
        )}
      </>
    ),
  }));
  return (
    <Page>
      <SectionLabel label={`${passed.length} of ${kanji.length} passed · tap one to write it`} />
      <Tiles width={76} tiles={tiles} onOpen={(id) => router.push(writingRoute(id, chapter.id))} />
      <MissedKanjiLink />
    </Page>
  );
}

const styles = StyleSheet.create({ tick: { position: 'absolute', top: space.xs, right: space.xs } });
