/** A phone has every screen's code in its bundle. */
export const useHasFirstScreenCode = (): boolean => true;
export function useCodeAhead(_path: string): void {}
