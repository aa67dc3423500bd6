/** For versions such as `1.10.0`, which is newer than `1.9.2`. */
export function isOlderVersion(version: string, than: string): boolean {
  const mine = version.split('.').map(Number);
  const gaps = than.split('.').map((part, place) => Number(part) - (mine[place] ?? 0));
  return (gaps.find((gap) => gap !== 0) ?? 0) > 0;
}
