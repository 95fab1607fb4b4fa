// The options of an item in one cell: `Size (1-1): Small = 0.00 | Large = 3.00; Basil = 0.50`.
// A backslash makes the next character part of a name.
import type { MenuOption, OptionGroup, OptionInput } from '../menus/menu_schemas.ts';
import { formatMajorUnits } from '../system/currency.ts';
import { parsePriceText } from './price_text.ts';

interface ParsedOptions {
  options: OptionInput[];
  optionGroups: OptionGroup[];
}

const GROUP_LIMITS_PATTERN = /\((\d{1,3}) ?[-–] ?(\d{1,3})\)$/;

function escapeName(name: string): string {
  return name.replaceAll(/[\\;:|=]/g, '\\$&');
}

function unescapeName(text: string): string {
  return text.replaceAll(/\\(.)/gs, '$1').trim();
}

function splitUnescaped(text: string, separator: ';' | ':' | '|' | '='): string[] {
  const parts = text.match(new RegExp(`(?:\\\\.|[^${separator}])+`, 'gs')) ?? [];
  return parts.map((part) => part.trim()).filter(Boolean);
}

export function formatOptionsText(options: MenuOption[], groups: OptionGroup[], minorUnitDigits: number): string {
  function formatGroupOptions(groupName: string | null): string {
    const groupOptions = options.filter(({ group }) => group === groupName);
    return groupOptions
      .map(({ name, price }) => `${escapeName(name)} = ${formatMajorUnits(price, minorUnitDigits)}`)
      .join(' | ');
  }
  const groupTexts = groups.map(
    ({ name, minSelections, maxSelections }) =>
      `${escapeName(name)} (${minSelections}-${maxSelections}): ${formatGroupOptions(name)}`,
  );
  return [...groupTexts, formatGroupOptions(null)].filter(Boolean).join('; ');
}

function parseGroupHeading(text: string): OptionGroup | undefined {
  const limits = text.match(GROUP_LIMITS_PATTERN);
  if (!limits) return undefined;
  return {
    name: unescapeName(text.slice(0, limits.index)),
    minSelections: Number(limits[1]),
    maxSelections: Number(limits[2]),
  };
}

/** Returns undefined when `text` does not follow the format. An option without a price is free. */
export function parseOptionsText(text: string, minorUnitDigits: number): ParsedOptions | undefined {
  const parsed: ParsedOptions = { options: [], optionGroups: [] };
  for (const groupText of splitUnescaped(text, ';')) {
    const parts = splitUnescaped(groupText, ':');
    const group = parseGroupHeading(parts[0] ?? '');
    const [optionListText = '', ...unexpectedParts] = group ? parts.slice(1) : parts;
    if (unexpectedParts.length > 0) return undefined;
    if (group) parsed.optionGroups.push(group);

    for (const optionText of splitUnescaped(optionListText, '|')) {
      const [name = '', priceText = '0', ...unexpectedValues] = splitUnescaped(optionText, '=');
      const price = parsePriceText(priceText, minorUnitDigits);
      if ('problem' in price || unexpectedValues.length > 0) return undefined;
      parsed.options.push({ name: unescapeName(name), price: price.amount, group: group?.name ?? null });
    }
  }
  return parsed;
}
