import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { layout } from '@/shared/components/layout';
import { useColumnStyle } from '@/shared/components/Screen';
import { Txt } from '@/shared/components/Txt';
import type { Content } from '@/shared/content/library';
import type { Chapter, GrammarFamily, GrammarPattern } from '@/shared/content/types';
import { useLoaded } from '@/shared/hooks/useLoaded';
import { useServices } from '@/shared/learner/hooks';
import { space } from '@/theme/measures';

import { ContrastTable } from '../components/ContrastTable';
import { PatternCard } from '../components/PatternCard';

type Block = GrammarPattern | { id: string; family: GrammarFamily; patterns: GrammarPattern[] };

/** Each family's table, followed by its patterns. */
async function loadBlocks(content: Content, chapter: Chapter): Promise<Block[]> {
  const families = await content.getMany('grammar_families', chapter.grammarFamilyIds);
  const all = await content.getMany(
    'grammar_patterns',
    families.flatMap(({ patternIds }) => patternIds),
  );
  return families.flatMap((family): Block[] => {
    const patterns = all.filter(({ familyId }) => familyId === family.id);
    return [{ id: `family ${family.id}`, family, patterns }, ...patterns];
  });
}

function renderBlock({ item, index }: { item: Block; index: number }): ReactElement {
  if (!('family' in item)) return <PatternCard pattern={item} />;
  return (
    <View style={[layout.stack, index > 0 && styles.laterFamily]}>
      <Txt role="heading" size="title" face="bold">
        {item.family.title}
      </Txt>
      <ContrastTable family={item.family} patterns={item.patterns} />
    </View>
  );
}

export function GrammarPart({ chapter }: { chapter: Chapter }): ReactElement | null {
  const { content } = useServices();
  const blocks = useLoaded(chapter.id, () => loadBlocks(content, chapter));
  const column = useColumnStyle();
  if (!blocks) return null;
  return (
    <FlatList
      data={blocks}
      renderItem={renderBlock}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={10}
      contentContainerStyle={column}
      ItemSeparatorComponent={() => <View style={styles.gap} />}
    />
  );
}

const styles = StyleSheet.create({ laterFamily: { marginTop: space.xl }, gap: { height: space.md } });
