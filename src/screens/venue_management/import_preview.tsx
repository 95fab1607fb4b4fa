import type { ReactElement } from 'react';
import { FactsCard } from '@/components/layout/facts_card';
import { Section } from '@/components/layout/section';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow } from '@/components/rows/settings_row';
import { Notice } from '@/components/states/notice';
import { Tag } from '@/components/visuals/tag';
import type { MenuImport, MenuRowError } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { formatCount, joinFacts } from '@/utils/text';

const MESSAGE_BY_ROW_ERROR: Record<MenuRowError['code'], (value: string) => string> = {
  missing_value: () => 'This cell is empty.',
  invalid_value: (value) => `“${value}” is too long, or has characters that can't be saved.`,
  invalid_price: (value) => `“${value}” isn't a price.`,
  ambiguous_price: (value) => `“${value}” could be thousands or decimals. Write it without a thousands mark.`,
  invalid_availability: (value) => `“${value}” should be yes or no.`,
  invalid_options: () => 'Write options like this: Size (1-1): Small = 0 | Large = 3',
  duplicate_item: (value) => `“${value}” is already in this category on an earlier row.`,
  misaligned_row: () =>
    "The cells don't line up with the headings. A comma in a price or name needs quotes around the cell.",
  unclosed_quote: () => "A quotation mark on this row isn't closed.",
};

function ErrorList({ preview: { errors, errorCount } }: { preview: MenuImport }): ReactElement {
  return (
    <>
      <Notice tone="error" message={`${formatCount(errorCount, 'problem')} to fix before this file can be imported.`} />
      <SettingsGroup title={errorCount > errors.length ? `The first ${errors.length}` : undefined}>
        {errors.map(({ row, column, code, value }) => (
          <InfoRow
            key={`${row}.${column}`}
            title={joinFacts(`Row ${row}`, column)}
            description={MESSAGE_BY_ROW_ERROR[code](value)}
          />
        ))}
      </SettingsGroup>
    </>
  );
}

function ChangeList({
  preview: { changes, createdCount, updatedCount, unchangedCount },
}: {
  preview: MenuImport;
}): ReactElement {
  const formatMoney = useMoneyFormatter();
  if (changes.length === 0)
    return <Notice tone="success" icon="checkmark-circle" message="Nothing in this file differs from your menu." />;
  return (
    <>
      <FactsCard
        facts={[
          { icon: 'add-circle-outline', label: 'New', value: formatCount(createdCount, 'item') },
          { icon: 'sync-outline', label: 'Changed', value: formatCount(updatedCount, 'item') },
          { icon: 'checkmark-circle-outline', label: 'The same', value: formatCount(unchangedCount, 'item') },
        ]}
      />
      <SettingsGroup title={createdCount + updatedCount > changes.length ? `The first ${changes.length}` : undefined}>
        {changes.map(({ name, category, price, isNew }, index) => (
          <InfoRow key={index} title={name} description={joinFacts(category, formatMoney(price))}>
            <Tag label={isNew ? 'New' : 'Changed'} tone={isNew ? 'success' : 'primary'} />
          </InfoRow>
        ))}
      </SettingsGroup>
    </>
  );
}

export function ImportPreview({ fileName, preview }: { fileName: string; preview: MenuImport }): ReactElement {
  return (
    <Section title={fileName}>
      {preview.ignoredColumns.length > 0 && (
        <Notice message={`These columns will be skipped: ${preview.ignoredColumns.join(', ')}`} />
      )}
      {preview.errorCount > 0 ? <ErrorList preview={preview} /> : <ChangeList preview={preview} />}
    </Section>
  );
}
