import { nanoid } from 'nanoid';
import { createFieldError } from '../../http/api_error.ts';
import type { MenuOption, OptionGroup, OptionInput } from './menu_schemas.ts';

const OPTION_ID_LENGTH = 10;

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}

function assertGroupsAreSatisfiable(options: MenuOption[], groups: OptionGroup[]): void {
  if (hasDuplicates(groups.map(({ name }) => name))) {
    throw createFieldError('validation_failed', 'optionGroups', 'Expected distinct group names');
  }
  for (const [index, group] of groups.entries()) {
    const optionCount = options.filter((option) => option.group === group.name).length;
    if (group.minSelections > Math.min(group.maxSelections, optionCount)) {
      const message = `${group.minSelections} exceeds maxSelections ${group.maxSelections} or the ${optionCount} options`;
      throw createFieldError('validation_failed', `optionGroups.${index}.minSelections`, message);
    }
  }
}

/**
 * Validates `inputs` against `groups` and gives each option an id. An option with the name and group of one in
 * `currentOptions` keeps that id, so that carts stay valid when a menu is saved again.
 */
export function buildOptions(inputs: OptionInput[], groups: OptionGroup[], currentOptions: MenuOption[]): MenuOption[] {
  const options = inputs.map(({ id, name, price, group = null }, index): MenuOption => {
    if (group !== null && !groups.some((candidate) => candidate.name === group)) {
      throw createFieldError('validation_failed', `options.${index}.group`, `optionGroups has no group named ${group}`);
    }
    const currentOption = currentOptions.find((option) => option.name === name && option.group === group);
    return { id: id ?? currentOption?.id ?? nanoid(OPTION_ID_LENGTH), name, price, group };
  });

  const qualifiedNames = options.map(({ group, name }) => JSON.stringify([group, name]));
  if (hasDuplicates(qualifiedNames) || hasDuplicates(options.map(({ id }) => id))) {
    throw createFieldError('validation_failed', 'options', 'Expected distinct ids, and distinct names within a group');
  }
  assertGroupsAreSatisfiable(options, groups);
  return options;
}
