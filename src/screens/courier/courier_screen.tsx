import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Section } from '@/components/layout/section';
import { PushPrompt } from '@/components/notifications/push_prompt';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SwitchRow } from '@/components/rows/settings_row';
import { EmptyState } from '@/components/states/empty_state';
import { PermissionState } from '@/components/states/permission_state';
import { QueryView } from '@/components/states/query_view';
import { ScreenSkeleton } from '@/components/states/skeleton';
import { WorkBanner } from '@/components/work/work_banner';
import { useGetCourierJobsQuery, type CourierJobs } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { DeliveryCard } from './delivery_card';
import { JobOfferCard } from './job_offer_card';
import { useDuty, type Duty } from './use_duty';

function JobOffers({ jobs, duty }: { jobs: CourierJobs; duty: Duty }): ReactElement | null {
  if (duty.isLocationDenied) {
    return (
      <PermissionState
        title="Location is off"
        reason="Couriers need it to see nearby deliveries and to show customers where their order is."
        onRetry={() => duty.changeDuty(true)}
      />
    );
  }
  if (!jobs.isOnDuty) {
    return (
      <EmptyState
        illustration="hotBeverage"
        title="You're off duty"
        hint="Go on duty to see deliveries near you."
        action={{ label: 'Go on duty', isBusy: duty.isChanging, onPress: () => duty.changeDuty(true) }}
      />
    );
  }
  if (jobs.offers.length === 0) {
    return jobs.assignedOrders.length > 0 ? null : (
      <EmptyState
        illustration="worldMap"
        title="No deliveries nearby"
        hint="New ones appear here as soon as a kitchen accepts them."
      />
    );
  }
  return (
    <Section title="Available nearby">
      {jobs.offers.map((offer) => (
        <JobOfferCard key={offer.orderId} offer={offer} canTake={jobs.canTakeJob} />
      ))}
    </Section>
  );
}

function CourierDashboard({ jobs, onRefresh }: { jobs: CourierJobs; onRefresh: () => unknown }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const duty = useDuty(jobs.isOnDuty);
  return (
    <ScrollContent onRefresh={onRefresh}>
      <WorkBanner
        subtitle="Ride safe out there."
        gradient="mint"
        illustration="motorScooter"
        figures={[
          { label: 'Delivered today', value: jobs.today.deliveryCount },
          { label: 'Cash collected', value: formatMoney(jobs.today.cashCollected) },
        ]}
      />
      <SettingsGroup>
        <SwitchRow
          icon="radio-outline"
          title="On duty"
          description={jobs.isOnDuty ? 'Sharing your location' : 'Not sharing your location'}
          isOn={jobs.isOnDuty}
          isDisabled={duty.isChanging}
          onChange={duty.changeDuty}
        />
      </SettingsGroup>
      {jobs.isOnDuty && <PushPrompt benefit="Hear about new deliveries when Tuckin is closed." isPersistent />}
      {jobs.assignedOrders.length > 0 && (
        <Section title="Your deliveries">
          {jobs.assignedOrders.map((order) => (
            <DeliveryCard key={order.id} order={order} />
          ))}
        </Section>
      )}
      <JobOffers jobs={jobs} duty={duty} />
    </ScrollContent>
  );
}

export function CourierScreen(): ReactElement {
  const query = useGetCourierJobsQuery();
  return (
    <Screen title="Courier">
      <QueryView query={query} skeleton={<ScreenSkeleton bannerHeight={140} />}>
        {(jobs) => <CourierDashboard jobs={jobs} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
