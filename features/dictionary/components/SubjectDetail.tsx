import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { writingRoute } from '@/features/handwriting/lib/routes';
import { Button } from '@/shared/components/Button';
import { KanjiFacts } from '@/shared/components/KanjiFacts';
import { ReviewButton } from '@/shared/components/ReviewButton';
import { SectionLabel } from '@/shared/components/SectionLabel';

import type { Lookup, Subject } from '../hooks/useLookup';
import { CardDetail } from './CardDetail';
import { EntryDetail } from './EntryDetail';
import { HitRow } from './HitRow';
import { WordHeading } from './WordHeading';

export function SubjectDetail({ subject, lookup }: { subject: Subject; lookup: Lookup }): ReactElement {
  const leaveFor = (route: Parameters<typeof router.push>[0]): void => {
    lookup.close();
    router.push(route);
  };
  switch (subject.kind) {
    case 'card':
      return <CardDetail card={subject.card} kanji={subject.kanji} onOpenKanji={lookup.followKanji} />;
    case 'entry':
      return <EntryDetail entry={subject} />;
    case 'kanji':
      return (
        <>
          <SectionLabel label="Kanji" gloss="漢字" />
          <KanjiFacts kanji={subject.kanji} />
          {subject.kanji.strokeCount !== null && (
            <>
              <Button label="Write" icon="edit-3" inCard onPress={() => leaveFor(writingRoute(subject.kanji.id))} />
              <ReviewButton type="kanjiWriting" refId={subject.kanji.id} kind="quiet" />
            </>
          )}
        </>
      );
    case 'matches':
      return (
        <>
          <WordHeading headword={subject.surface} reading={subject.surface} />
          {subject.hits.length === 0 && (
            <Button
              label="No card; search dictionary"
              inCard
              onPress={() => leaveFor({ pathname: '/search', params: { q: subject.surface } })}
            />
          )}
          <View>
            {subject.hits.map((hit, nth) => (
              <HitRow key={hit.id} hit={hit} isTop={nth === 0} onOpen={lookup.followHit} />
            ))}
          </View>
        </>
      );
  }
}
