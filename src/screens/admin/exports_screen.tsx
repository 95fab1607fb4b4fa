import { useState, type ReactElement } from 'react';
import { ChipGroup } from '@/components/controls/chip_group';
import { DateField } from '@/components/forms/date_field';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Section } from '@/components/layout/section';
import { SettingsGroup } from '@/components/rows/settings_group';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import { DownloadRow } from '@/components/work/download_row';
import { useConfig } from '@/hooks/use_account';
import { useNow } from '@/hooks/use_now';
import { toCalendarDate } from '@/lib/format/date_format';
import { addCalendarDays, getMonthStart } from '@/utils/calendar_dates';

export function ExportsScreen(): ReactElement {
  const { timeZone } = useConfig();
  const today = toCalendarDate(useNow(), timeZone);
  const lastMonthEnd = addCalendarDays(getMonthStart(today), -1);
  const [period, setPeriod] = useState(`${getMonthStart(today)}_${today}`);
  const [from = '', to = ''] = period.split('_');

  const presets = [
    { label: 'Last 7 days', value: `${addCalendarDays(today, -7)}_${addCalendarDays(today, -1)}` },
    { label: 'This month', value: `${getMonthStart(today)}_${today}` },
    { label: 'Last month', value: `${getMonthStart(lastMonthEnd)}_${lastMonthEnd}` },
  ];

  return (
    <Screen title="Exports">
      <ScrollContent>
        <Section title="Period">
          <ChipGroup label="Common periods" choices={presets} value={period} onChange={setPeriod} />
          <SettingsGroup>
            <DateField label="From" value={from} onChange={(date) => setPeriod(`${date}_${to}`)} />
            <DateField label="To" value={to} onChange={(date) => setPeriod(`${from}_${date}`)} />
          </SettingsGroup>
          <AppText variant="caption">{`Counts the orders completed on these days, in ${timeZone} time.`}</AppText>
        </Section>
        {from && from <= to ? (
          <SettingsGroup title="Download as CSV">
            <DownloadRow
              title="Venue sales"
              description="Orders, discounts, fees and refunds for each venue"
              url={`/exports/venue-sales?from=${from}&to=${to}`}
              fileName={`venue_sales_${period}.csv`}
            />
            <DownloadRow
              title="Courier cash"
              description="What each courier collected"
              url={`/exports/courier-cash?from=${from}&to=${to}`}
              fileName={`courier_cash_${period}.csv`}
            />
          </SettingsGroup>
        ) : (
          <Notice tone="error" message="Choose a first day, and a last day on or after it." />
        )}
      </ScrollContent>
    </Screen>
  );
}
