import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useFormatter } from '@/hooks/useSettings';
import { FACT_KINDS, type FactKind, MAX_FACT_COUNT } from '@/src/plan/cue';
import { type DraftPlacement, previewFacts } from '@/src/plan/delivery/preview';

import { SelectedFactRow } from './SelectedFactRow';
import type { CueForm } from './useCueForm';

interface FactPickerProps {
  form: CueForm;
  placement: DraftPlacement | null;
}

export function FactPicker({ form: { content, setField }, placement }: FactPickerProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { facts } = content;
  const previews = placement && previewFacts(content, placement, formatter);

  function toggleFact(fact: FactKind) {
    const otherFacts = facts.filter((other) => other !== fact);
    setField('facts', facts.includes(fact) ? otherFacts : [...facts, fact]);
  }

  function moveFactUp(index: number) {
    const swappedPair = [facts[index], facts[index - 1]];
    setField('facts', [...facts.slice(0, index - 1), ...swappedPair, ...facts.slice(index + 1)]);
  }

  return (
    <>
      <ChipGroup label={t('cueForm.facts.label', { maxCount: MAX_FACT_COUNT })} role="group">
        {FACT_KINDS.map((fact) => (
          <Chip
            key={fact}
            role="checkbox"
            label={t(`cueForm.facts.name.${fact}`)}
            isSelected={facts.includes(fact)}
            isDisabled={facts.length >= MAX_FACT_COUNT && !facts.includes(fact)}
            onPress={() => toggleFact(fact)}
          />
        ))}
      </ChipGroup>
      {facts.length > 0 && (
        <View>
          {facts.map((fact, index) => (
            <SelectedFactRow
              key={fact}
              fact={fact}
              index={index}
              preview={previews?.[index]}
              onMoveUp={() => moveFactUp(index)}
            />
          ))}
        </View>
      )}
    </>
  );
}
