import type { ReactNode } from 'react';

/** A browser zooms its own page. */
export const Zoomable = ({ children }: { children: ReactNode }) => children;
