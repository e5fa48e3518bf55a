/** Opens the import screen for a repertoire:// link. */
export function useImportLinks(): void {}
