/** Only a browser has a title bar. */
export function setPageTitle(_title: string): void {}
