/** `values` must not be empty. Of an even number of values, the upper middle one is returned. */
export function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)]!;
}
