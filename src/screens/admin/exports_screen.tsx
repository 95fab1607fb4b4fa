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
  const presets = [
    { label: 'Last 7 days', from: addCalendarDays(today, -7), to: addCalendarDays(today, -1) },
    { label: 'This month', from: getMonthStart(today), to: today },
    { label: 'Last month', from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
  ];
  const [{ from, to }, setPeriod] = useState({ from: getMonthStart(today), to: today });
  return (
    <Screen title="Exports">
      <ScrollContent>
        <Section title="Period">
          <ChipGroup
            label="Common periods"
            choices={presets.map(({ label }, index) => ({ label, value: index }))}
            value={presets.findIndex((preset) => preset.from === from && preset.to === to)}
            onChange={(index) => setPeriod(presets[index] ?? { from, to })}
          />
          <SettingsGroup>
            <DateField label="From" value={from} onChange={(date) => setPeriod({ from: date, to })} />
            <DateField label="To" value={to} onChange={(date) => setPeriod({ from, to: date })} />
          </SettingsGroup>
          <AppText variant="caption">{`Counts the orders completed on these days, in ${timeZone} time.`}</AppText>
        </Section>
        {from && from <= to ? (
          <SettingsGroup title="Download as CSV">
            <DownloadRow
              title="Venue sales"
              description="Orders, discounts, fees and refunds for each venue"
              url={`/exports/venue-sales?from=${from}&to=${to}`}
              fileName={`venue_sales_${from}_${to}.csv`}
            />
            <DownloadRow
              title="Courier cash"
              description="What each courier collected"
              url={`/exports/courier-cash?from=${from}&to=${to}`}
              fileName={`courier_cash_${from}_${to}.csv`}
            />
          </SettingsGroup>
        ) : (
          <Notice tone="error" message="Choose a first day, and a last day on or after it." />
        )}
      </ScrollContent>
    </Screen>
  );
}
