import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Translation } from '@/shared/components/ExampleLine';
import { layout } from '@/shared/components/layout';
import { Ruby } from '@/shared/components/Ruby';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Txt } from '@/shared/components/Txt';
import type { Exercise } from '@/shared/content/types';

export function ExercisePrompt({ exercise: { kind, prompt, english, cue } }: { exercise: Exercise }): ReactElement {
  return (
    <View testID="prompt" style={layout.tight}>
      <SectionLabel label={kind === 'cloze' ? 'Fill the blank' : 'Put into Japanese'} />
      {kind === 'cloze' ? (
        <Ruby markup={prompt} />
      ) : (
        <Txt size="large" face="reading">
          {prompt}
        </Txt>
      )}
      {english && <Translation english={english} />}
      {cue && <Txt tone="caution">{`Hint: ${cue.replaceAll('[', '（').replaceAll(']', '）')}`}</Txt>}
    </View>
  );
}

export function ModelAnswers({ exercise: { modelAnswers } }: { exercise: Exercise }): ReactElement {
  return (
    <View testID="model-answers" style={layout.tight}>
      <SectionLabel label={modelAnswers.length > 1 ? 'Model answers' : 'Model answer'} />
      {modelAnswers.map((answer) => (
        <Ruby key={answer} markup={answer} />
      ))}
    </View>
  );
}
