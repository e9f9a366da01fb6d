/** Calls back with -1 for the left arrow and 1 for the right. Only browsers have them. */
export function useArrowKeys(_isListening: boolean, _onStep: (step: number) => void): void {}
