import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import type { MenuItemInput } from '../../src/modules/menus/menu_schemas.ts';

type OptionSet = Required<Pick<MenuItemInput, 'options' | 'optionGroups'>>;

export interface MenuItemSeed extends Omit<MenuItemInput, keyof OptionSet>, OptionSet {
  /** Noto emoji that picture the item. */
  iconNames: string[];
}

function defineGroup(
  name: string,
  [minSelections, maxSelections]: [number, number],
  priceByOption: Record<string, number>,
): OptionSet {
  return {
    optionGroups: [{ name, minSelections, maxSelections }],
    options: Object.entries(priceByOption).map(([optionName, price]) => ({ name: optionName, price, group: name })),
  };
}

const GROUPS_BY_OPTION_SET: Record<string, OptionSet[]> = {
  pizza: [
    defineGroup('Size', [1, 1], { '10 inch': 0, '14 inch': 500 }),
    defineGroup('Toppings', [0, 3], { Burrata: 300, 'Hot honey': 100, Rocket: 100, Anchovies: 150 }),
  ],
  burger: [defineGroup('Add-ons', [0, 3], { Bacon: 200, 'Fried egg': 150, Jalapeños: 75 })],
  spice: [defineGroup('Heat', [1, 1], { Mild: 0, Medium: 0, Hot: 0 })],
  ramen: [defineGroup('Toppings', [0, 2], { 'Extra noodles': 250, Nori: 100, Corn: 100 })],
  salad: [defineGroup('Protein', [0, 1], { 'Poached egg': 200, Tofu: 250, Chicken: 400 })],
  drink: [defineGroup('Size', [1, 1], { Regular: 0, Large: 100 })],
};

type MenuSeedRow = Record<'category' | 'name' | 'price' | 'description' | 'allergens' | 'optionSet' | 'icons', string>;

export async function readMenuSeed(menuName: string): Promise<MenuItemSeed[]> {
  const csvText = await readFile(new URL(`menus/${menuName}.csv`, import.meta.url), 'utf8');
  const { data: rows } = Papa.parse<MenuSeedRow>(csvText, { header: true, skipEmptyLines: true });
  return rows.map(({ price, allergens, optionSet, icons, ...texts }) => {
    const groups = GROUPS_BY_OPTION_SET[optionSet] ?? [];
    return {
      ...texts,
      price: Number(price),
      allergens: allergens.split(' ').filter(Boolean),
      options: groups.flatMap(({ options }) => options),
      optionGroups: groups.flatMap(({ optionGroups }) => optionGroups),
      iconNames: icons.split(' '),
    };
  });
}
