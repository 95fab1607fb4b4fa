export interface VenueSeed {
  name: string;
  /** A restaurant's menu is the file in menus/ named after its cuisine. Shops share grocery.csv. */
  cuisine: string;
  description: string;
  /** The item that the cover shows. */
  signatureItem: string;
  isGrocery?: boolean;
  /** The same every day. Without it the venue never closes. */
  hours?: [open: string, close: string];
}

function defineVenue(
  name: string,
  cuisine: string,
  signatureItem: string,
  description: string,
  extras: Partial<VenueSeed> = {},
): VenueSeed {
  return { name, cuisine, signatureItem, description, ...extras };
}

/** The test staff account runs these. The simulator runs the others. */
export const STAFFED_VENUE_NAMES = ['Forno Marchetti', 'Corner Pantry'];

/** Nearest to the city centre first. */
export const VENUE_SEEDS = [
  defineVenue('Slurp Society', 'Noodles', 'Shoyu ramen', 'Broth on the boil since dawn, noodles pulled to order.'),
  defineVenue('Patty Wagon', 'Burgers', 'Double cheeseburger', 'A food truck that parked for good.'),
  defineVenue(
    'Forno Marchetti',
    'Pizza',
    'Margherita pizza',
    'Two-day dough and a wood oven that is older than the street.',
  ),
  defineVenue('Sunny Side', 'Brunch', 'Berry pancakes', 'Breakfast at any hour, with no questions asked.'),
  defineVenue(
    'Tidepool Sushi',
    'Sushi',
    'Salmon nigiri set',
    'Ten seats, one counter, and whatever came in this morning.',
  ),
  defineVenue('La Esquina Verde', 'Mexican', 'Fish tacos', 'Tortillas pressed by hand and five salsas on the go.'),
  defineVenue('Saffron Tiffin', 'Indian', 'Butter chicken', 'Family recipes from Delhi to Chennai.'),
  defineVenue('Leaf & Ladle', 'Healthy', 'Poke bowl', 'Big bowls that happen to be good for you.'),
  defineVenue('Cedar & Sumac', 'Lebanese', 'Falafel plate', 'A charcoal grill and a long table of mezze.'),
  defineVenue('Corner Pantry', 'Essentials', 'Sourdough loaf', 'Milk, bread and the thing you forgot.', {
    isGrocery: true,
  }),
  defineVenue('Soi Nine', 'Thai', 'Tom yum soup', 'Bangkok street cooking, as hot as you dare.'),
  defineVenue('Greenhouse Market', 'Organic', 'Strawberries', 'Fruit and vegetables from farms within fifty miles.', {
    isGrocery: true,
  }),
  defineVenue("Auntie Mei's Dumpling House", 'Noodles', 'Har gow', 'Every dumpling has eighteen pleats. Count them.'),
  defineVenue('Crêperie Léonie', 'Brunch', 'Butter croissant', 'Butter, sugar and very good coffee.', {
    hours: ['07:00', '15:00'],
  }),
  defineVenue('Hot Chick', 'Burgers', 'Fried chicken', 'Fried chicken with a crunch that you can hear next door.'),
  defineVenue('Burrito Brothers', 'Mexican', 'Chicken burrito', 'Two brothers and one very large tortilla press.'),
  defineVenue('Osteria Piccola', 'Pizza', 'Spaghetti bolognese', 'Fresh pasta, thin pizza and candles in bottles.'),
  defineVenue('Daily Basket', 'Pantry', 'Tomatoes', 'The weekly shop, without the queue.', { isGrocery: true }),
  defineVenue('Bento Bar Kumo', 'Sushi', 'Maki platter', 'Neat boxes for busy days.'),
  defineVenue('Biryani Junction', 'Indian', 'Kacchi biryani', 'Sealed pots, opened only when you order.'),
  defineVenue('Night Owl Slices', 'Pizza', 'Mushroom pizza', 'For when the evening ran long.', {
    hours: ['18:00', '04:00'],
  }),
  defineVenue('Mango Tree', 'Thai', 'Mango sticky rice', 'Southern curries and a famous dessert.'),
  defineVenue('Pressed', 'Healthy', 'Green smoothie', 'Juices, smoothies and salads, made in front of you.'),
  defineVenue('Beirut Express', 'Lebanese', 'Chicken shawarma', 'The spit never stops turning.'),
];
