/** "Any"; "Bodyweight"; "Bodyweight + 2" */
export function formatSelection(firstLabel: string, count: number): string {
  if (count === 0) {
    return 'Any';
  }
  return count > 1 ? `${firstLabel} + ${count - 1}` : firstLabel;
}
