export type Cluster<Item> = [Item, ...Item[]];

/** Puts each item into the first cluster whose first item it is near, and keeps the order. */
export function clusterItems<Item>(items: Item[], isNear: (first: Item, second: Item) => boolean): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of items) {
    const cluster = clusters.find(([firstItem]) => isNear(firstItem, item));
    if (cluster) cluster.push(item);
    else clusters.push([item]);
  }
  return clusters;
}
