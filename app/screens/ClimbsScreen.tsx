import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import type { RootNavigation, ScreenProps } from '@/app/navigation/routes';
import { ClimbCard } from '@/components/climbs/ClimbCard';
import { ClimbCueChip } from '@/components/climbs/ClimbCueChip';
import { ClimbsOverview } from '@/components/climbs/ClimbsOverview';
import { NoClimbs } from '@/components/climbs/NoClimbs';
import { type LoadedPlan, PlanLoader } from '@/components/plan/PlanLoader';
import { Header } from '@/components/ui/Header';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { useSettings } from '@/hooks/useSettings';
import { listClimbCues, suggestClimbCues } from '@/src/plan/climbCues';
import { createSchedule } from '@/src/plan/pacing/schedule';
import { findClimbs } from '@/src/route/climbs';

export function ClimbsScreen({ route: { params } }: ScreenProps<'Climbs'>) {
  const { t } = useTranslation();
  return (
    <PlanLoader planId={params.planId}>
      {({ plan, route }) => (
        <Screen>
          <Header title={t('climbs.title')} subtitle={plan.name} />
          {findClimbs(route).length > 0 ? (
            <ClimbList plan={plan} route={route} />
          ) : (
            <NoClimbs route={route} />
          )}
        </Screen>
      )}
    </PlanLoader>
  );
}

function ClimbList({ plan, route }: Pick<LoadedPlan, 'plan' | 'route'>) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { defaultRadiusM } = useSettings();
  const climbs = findClimbs(route);
  const schedule = createSchedule(plan, route);
  const suggestions = climbs.map((_, index) => suggestClimbCues(climbs, index, defaultRadiusM));
  const climbCues = listClimbCues(plan.cues, suggestions.flat());

  return (
    <FlashList
      data={climbs}
      keyExtractor={({ fromM }) => String(fromM)}
      contentContainerStyle={layout.listContent}
      ListHeaderComponent={<ClimbsOverview route={route} cues={climbCues} climbs={climbs} />}
      renderItem={({ item, index }) => (
        <ClimbCard
          name={t('climbs.name', { number: index + 1 })}
          climb={item}
          route={route}
          schedule={schedule}
        >
          {suggestions[index].map((suggestion) => (
            <ClimbCueChip
              key={suggestion.placement}
              suggestion={suggestion}
              cues={plan.cues}
              onPress={(target) => navigation.navigate('CueEditor', { planId: plan.id, ...target })}
            />
          ))}
        </ClimbCard>
      )}
    />
  );
}
