import type { ReactNode } from 'react';

/** A phone's editor needs nothing around it. */
export const EditorFrame = ({ children }: { label: string; children: ReactNode }) => children;
