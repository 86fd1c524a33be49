import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { usePlan, useRouteData } from '@/hooks/usePlans';
import type { Plan } from '@/src/plan/plan';
import type { RouteData } from '@/src/services/planStore';

export interface LoadedPlan extends RouteData {
  readonly plan: Plan;
}

type RenderPlan = (loadedPlan: LoadedPlan) => ReactNode;

/** Loads a plan with its route, and renders a full loading, missing or error screen until then. */
export function PlanLoader({ planId, children }: { planId: string; children: RenderPlan }) {
  const { t } = useTranslation();
  const { data: plan, isError, refetch } = usePlan(planId);

  if (plan) return <RouteLoader plan={plan}>{children}</RouteLoader>;
  if (plan === undefined)
    return <PendingScreen title={t('common.plan')} isError={isError} onRetry={refetch} />;
  return (
    <Screen>
      <Header title={t('common.plan')} />
      <EmptyState
        icon="map"
        title={t('common.planMissing.title')}
        message={t('common.planMissing.message')}
      />
    </Screen>
  );
}

function RouteLoader({ plan, children }: { plan: Plan; children: RenderPlan }) {
  const { data: routeData, isError, refetch } = useRouteData(plan);
  if (routeData) return children({ plan, ...routeData });
  return <PendingScreen title={plan.name} isError={isError} onRetry={refetch} />;
}

function PendingScreen({
  title,
  isError,
  onRetry,
}: {
  title: string;
  isError: boolean;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={title} />
      {isError ? (
        <ErrorState
          title={t('common.planLoadFailed.title')}
          message={t('common.planLoadFailed.message')}
          onRetry={onRetry}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
