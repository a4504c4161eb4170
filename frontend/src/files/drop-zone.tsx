import type { DropZoneProps } from './local-file';

/** Files are only dropped in a browser. */
export const DropZone = ({ children }: DropZoneProps) => children;
