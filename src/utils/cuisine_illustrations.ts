import type { IllustrationName } from '@/constants/illustrations';

/** Cuisines are free text, so they are matched by keyword. */
const ILLUSTRATION_BY_PATTERN: [RegExp, IllustrationName][] = [
  [/pizza/i, 'pizza'],
  [/burger|american/i, 'hamburger'],
  [/sushi|japan/i, 'sushi'],
  [/taco|mexic|latin/i, 'taco'],
  [/india|curry|pakistan|nepal/i, 'curryRice'],
  [/noodle|ramen|vietnam/i, 'steamingBowl'],
  [/chin|dim sum|dumpling/i, 'dumpling'],
  [/thai/i, 'hotPepper'],
  [/korea|soup|africa/i, 'potOfFood'],
  [/health|salad|vegan|vegetarian/i, 'greenSalad'],
  [/middle east|kebab|turk|leban|greek/i, 'stuffedFlatbread'],
  [/ital|pasta/i, 'spaghetti'],
  [/chicken|grill|bbq/i, 'poultryLeg'],
  [/breakfast|brunch/i, 'pancakes'],
  [/baker|french/i, 'croissant'],
  [/coffee|caf/i, 'hotBeverage'],
  [/dessert|cake|sweet/i, 'shortcake'],
  [/produce|organic|fruit/i, 'broccoli'],
  [/pantry/i, 'bread'],
  [/essential|convenience|market/i, 'shoppingCart'],
];

export function getCuisineIllustration(cuisine = ''): IllustrationName {
  return ILLUSTRATION_BY_PATTERN.find(([pattern]) => pattern.test(cuisine))?.[1] ?? 'plate';
}

export function getVenueIllustration(venue: { type: string; cuisines: string[] }): IllustrationName {
  return venue.type === 'grocery' ? 'shoppingCart' : getCuisineIllustration(venue.cuisines[0]);
}
