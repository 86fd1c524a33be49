import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootNavigation, ScreenProps } from '@/app/navigation/routes';
import { CarrySection } from '@/components/fuel/CarrySection';
import { CutoffRow } from '@/components/fuel/CutoffRow';
import { GapsSection } from '@/components/fuel/GapsSection';
import { HourlyChart } from '@/components/fuel/HourlyChart';
import { NutrientTiles } from '@/components/fuel/NutrientTiles';
import { TargetsSheet } from '@/components/fuel/TargetsSheet';
import { type LoadedPlan, PlanLoader } from '@/components/plan/PlanLoader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { hasFuelContent, summarizeFuel } from '@/src/plan/fuel/fuelSummary';
import type { Nutrient } from '@/src/plan/fuel/intake';
import { colors, cueKindColors } from '@/src/theme';

export function FuelScreen({ navigation, route: { params } }: ScreenProps<'Fuel'>) {
  const { t } = useTranslation();
  return (
    <PlanLoader planId={params.planId}>
      {(loadedPlan) => (
        <Screen>
          <Header title={t('fuel.title')} subtitle={loadedPlan.plan.name} />
          <ScrollContent>
            {hasFuelContent(loadedPlan.plan) ? (
              <FuelSections {...loadedPlan} />
            ) : (
              <EmptyState
                icon="nutrition"
                color={cueKindColors.nutrition}
                title={t('fuel.empty.title')}
                message={t('fuel.empty.message')}
              >
                <Button
                  label={t('fuel.empty.action')}
                  icon="repeat"
                  variant="filled"
                  onPress={() => navigation.navigate('Series', params)}
                />
              </EmptyState>
            )}
          </ScrollContent>
        </Screen>
      )}
    </PlanLoader>
  );
}

function FuelSections({ plan, route }: LoadedPlan) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [nutrient, setNutrient] = useState<Nutrient>('carbohydrateG');
  const [isEditingTargets, setIsEditingTargets] = useState(false);
  const summary = summarizeFuel(plan, route);
  const { hours, cutoffChecks, missedCutoffs } = summary;

  return (
    <>
      {missedCutoffs.length > 0 && (
        <Notice
          tone="warning"
          title={t('fuel.cutoffs.missed', { count: missedCutoffs.length })}
          message={missedCutoffs.map(({ cue }) => cue.title).join(', ')}
        />
      )}
      <NutrientTiles summary={summary} value={nutrient} onChange={setNutrient} />
      <Section
        title={t('fuel.hourly.title', { nutrient: t(`fuel.nutrient.${nutrient}`) })}
        icon="stats-chart"
      >
        {hours ? (
          <HourlyChart
            hours={hours}
            nutrient={nutrient}
            hourlyTarget={plan.fuelTargets[nutrient]}
            onEditTargets={() => setIsEditingTargets(true)}
          />
        ) : (
          <Card>
            <Text color={colors.muted}>{t('fuel.hourly.needsGoal')}</Text>
            <Button
              label={t('fuel.hourly.setGoal')}
              icon="stopwatch"
              onPress={() => navigation.navigate('Goal', { planId: plan.id })}
            />
          </Card>
        )}
      </Section>
      <GapsSection summary={summary} routeDistanceM={route.distanceM} />
      <CarrySection plan={plan} />
      {cutoffChecks.length > 0 && (
        <Section title={t('fuel.cutoffs.title')} icon="alarm">
          <Card>
            {cutoffChecks.map((check) => (
              <CutoffRow key={check.cue.id} {...check} />
            ))}
          </Card>
        </Section>
      )}
      <Text variant="caption" color={colors.muted} isCentered>
        {t('fuel.disclaimer')}
      </Text>
      {isEditingTargets && <TargetsSheet plan={plan} onClose={() => setIsEditingTargets(false)} />}
    </>
  );
}
