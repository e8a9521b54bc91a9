/** Returns the index of the last of `sortedValues` that is at most `value`, or -1 when there is none. */
export function findFloorIndex(sortedValues: readonly number[], value: number): number {
  let lowIndex = 0;
  let highIndex = sortedValues.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if ((sortedValues[middleIndex] ?? Infinity) <= value) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}
