/** The index that starts the interval of ascending `values` containing `value`, clamped to the first and last interval. */
export function findIntervalIndex(values: ArrayLike<number>, value: number): number {
  let lowIndex = 0;
  let highIndex = values.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (values[middleIndex] <= value) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}
