export function canPlaySound(): boolean {
  return true;
}
