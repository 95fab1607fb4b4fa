import type { ReactElement } from 'react';
import { SettingsGroup } from '@/components/rows/settings_group';
import { ChoiceRow } from '@/components/rows/settings_row';
import type { MenuItem, MenuOption, OptionGroup } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { countSelections, toggleOption } from '@/utils/menu_selection';
import { joinFacts } from '@/utils/text';

interface OptionListProps {
  item: MenuItem;
  selectedOptions: MenuOption[];
  onChange: (selectedOptions: MenuOption[]) => void;
}

function describeLimits({ minSelections, maxSelections }: OptionGroup): string {
  if (minSelections === 0) return `Up to ${maxSelections}`;
  return minSelections === maxSelections ? `Choose ${minSelections}` : `Choose ${minSelections} to ${maxSelections}`;
}

/** The options of `group`, or the item's ungrouped extras when there is none. */
function OptionGroupView({
  item,
  group,
  selectedOptions,
  onChange,
}: OptionListProps & { group?: OptionGroup }): ReactElement | null {
  const formatMoney = useMoneyFormatter();
  const options = item.options.filter((option) => option.group === (group?.name ?? null));
  if (options.length === 0) return null;

  const isSingleChoice = group?.maxSelections === 1;
  const isFull =
    group !== undefined && !isSingleChoice && countSelections(group, selectedOptions) >= group.maxSelections;
  return (
    <SettingsGroup title={group ? joinFacts(group.name, describeLimits(group)) : 'Extras'}>
      {options.map((option) => (
        <ChoiceRow
          key={option.id}
          role={isSingleChoice ? 'radio' : 'checkbox'}
          title={option.name}
          value={option.price > 0 ? `+${formatMoney(option.price)}` : undefined}
          isSelected={selectedOptions.includes(option)}
          isDisabled={isFull && !selectedOptions.includes(option)}
          onPress={() => onChange(toggleOption(selectedOptions, option, group))}
        />
      ))}
    </SettingsGroup>
  );
}

export function OptionList(props: OptionListProps): ReactElement {
  return (
    <>
      {props.item.optionGroups.map((group) => (
        <OptionGroupView key={group.name} {...props} group={group} />
      ))}
      <OptionGroupView {...props} />
    </>
  );
}
